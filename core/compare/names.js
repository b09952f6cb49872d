import { cityAndState } from '../search/rowFigures.js';

const SHORTENINGS = [
  [/^The /, ''],
  [/[- ]Main Campus$/, ''],
  [/\bInstitute of Technology\b/, 'Inst. of Tech.'],
  [/\bMassachusetts\b/, 'Mass.'],
  [/\bPennsylvania\b/, 'Penn.'],
  [/\bUniversity\b/, 'Univ.'],
];

const shorten = (name) =>
  SHORTENINGS.reduce((text, [long, short]) => text.replace(long, short), name);

/**
 * Colleges as a table's columns: `{id, name, shortName, series}`. Namesakes get
 * their town, and `series` numbers a college's line and marker.
 */
export const columnsOf = (colleges) =>
  colleges.map((college, series) => {
    const hasNamesake = colleges.some(
      ({ id, name }) => id !== college.id && name === college.name
    );
    const town = hasNamesake ? ` (${cityAndState(college)})` : '';
    return {
      id: college.id,
      name: college.name + town,
      shortName: shorten(college.name) + town,
      series,
    };
  });
