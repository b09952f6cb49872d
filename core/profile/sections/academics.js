import { fieldLabel } from '../../catalogue/fieldsOfStudy.js';
import { formatPercent } from '../../format.js';
import { sentences } from '../phrases.js';
import { breakdown, checks, facts, shareRows, tiles } from './blocks.js';

const TOP_FIELDS = 5;

const lowerFirst = (label) =>
  label === 'English' ? label : label[0].toLowerCase() + label.slice(1);

export const fieldInWords = ({ id }) => lowerFirst(fieldLabel(id));

function fieldsInWords([top, second]) {
  if (!top) return {};
  if (!second)
    return { lead: `All its graduates studied ${fieldInWords(top)}.` };
  return {
    lead: `Its largest field of study is ${fieldInWords(top)}.`,
    detail: `That is ${formatPercent(top.share)} of its degrees and certificates. Next comes ${fieldInWords(second)}, with ${formatPercent(second.share)}.`,
  };
}

export function academics({ college, read }) {
  const { fieldShares, onlineOnly, degrees } = college.academics;
  const of = (key) => read(`academics.${key}`);
  const { lead, detail } = fieldsInWords(fieldShares);
  return {
    lead,
    detail: sentences(detail, onlineOnly && 'All its classes are online.'),
    nothing: 'fields of study',
    blocks: [
      fieldShares.length !== 1 &&
        breakdown('shares', of('fieldShares'), (fields) => ({
          caption: 'By share of degrees and certificates awarded.',
          figures: shareRows(
            of('fieldShares'),
            fields.map(({ id, share }) => ({ label: fieldLabel(id), share })),
            (label) =>
              `The share of its graduates who studied ${lowerFirst(label)}.`
          ),
          shownAtFirst: TOP_FIELDS,
          showAllLabel: `Show all ${fields.length} fields`,
        })),
      tiles(null, [of('studentFacultyRatio'), of('fullTimeFaculty')]),
      checks('Opportunities', ['studyAbroad', 'apCredit', 'rotc'].map(of)),
      facts(null, [
        (degrees.length > 0 || college.level !== 'certificate') &&
          of('degrees'),
        of('calendar'),
        of('accreditor'),
      ]),
    ],
  };
}
