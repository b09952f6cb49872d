import { townsAmong } from '../namesakes.js';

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
export function columnsOf(colleges) {
  const townOf = townsAmong(colleges);
  return colleges.map((college, series) => ({
    id: college.id,
    name: college.name + townOf(college),
    shortName: shorten(college.name) + townOf(college),
    series,
  }));
}
