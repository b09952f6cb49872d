import { lacksFile } from '../../catalogue/college.js';
import { fieldLabel } from '../../catalogue/fieldsOfStudy.js';
import { formatPercent } from '../../format.js';
import { countOf } from '../../words.js';
import { majorsOf } from '../aboutMe.js';
import { inYearOf, majorAnswer } from '../answers.js';
import { sentences } from '../phrases.js';
import { graduatesOf, orderPrograms, programFigures } from '../programs.js';
import {
  answers,
  ask,
  breakdown,
  checks,
  facts,
  gap,
  isReported,
  missingFile,
  shareRows,
  tiles,
} from './blocks.js';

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

// The two files can be of different years, so a new college may have only majors.
const graduatesInWords = ({ academics: { majors } }) =>
  majors.length > 0
    ? `It had ${countOf(graduatesOf(majors), 'graduate')} in the latest year reported.`
    : null;

function majorsCaption({ college, meta }, hasPay) {
  return sentences(
    `With their graduates${inYearOf(college, meta, 'majors')}.`,
    hasPay &&
      'Median earnings (four years on) and debt are for each one’s broader field, and count only those who had federal aid.',
    lacksFile(meta, 'majorPay') &&
      'This catalog was loaded without earnings and debt by major.',
    lacksFile(meta, 'programTitles') &&
      'This catalog was loaded without their titles, so each shows its family and federal code.'
  );
}

/** Its rows become figures only as they are shown, since a large college has hundreds. */
function everyMajor(context, own) {
  const { college, meta, read } = context;
  const figure = read('academics.majors');
  if (!isReported(figure))
    return (
      missingFile(meta, 'majors', 'the list of majors') || gap(figure.label)
    );
  const programs = orderPrograms(college, own);
  const paid = programs.find(
    ({ earnings, debt }) => (earnings ?? debt) !== null
  );
  const isMajor = ({ award }) => award !== 'certificate';
  const count = (some, noun) =>
    some.length > 0 && countOf(new Set(some.map(({ cip }) => cip)).size, noun);
  return {
    type: 'majors',
    title: [
      count(programs.filter(isMajor), 'major'),
      count(
        programs.filter((program) => !isMajor(program)),
        'certificate'
      ),
    ]
      .filter(Boolean)
      .join(' and '),
    caption: majorsCaption(context, Boolean(paid)),
    figure,
    credits: paid ? programFigures(paid, college, meta).pay : [],
    college,
    programs,
  };
}

function ownMajors({ college, meta }, own) {
  if (own.length > 0)
    return answers(
      own.length > 1 ? 'Your majors' : 'Your major',
      'majors',
      own.map((major) => majorAnswer(college, meta, major))
    );
  return (
    college.academics.majors.length > 1 &&
    ask('majors', 'Add majors to see them first')
  );
}

export function academics(context) {
  const { college, meta, aboutMe, read } = context;
  const own = majorsOf(aboutMe, meta);
  const { fieldShares, onlineOnly, degrees } = college.academics;
  const of = (key) => read(`academics.${key}`);
  const { lead = graduatesInWords(college), detail } =
    fieldsInWords(fieldShares);
  return {
    lead,
    detail: sentences(detail, onlineOnly && 'All its classes are online.'),
    nothing: 'fields of study',
    blocks: [
      ownMajors(context, own),
      (college.level !== 'graduate' || college.academics.majors.length > 0) &&
        everyMajor(context, own),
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
