import { countOf } from '../../words.js';
import { TEST_SCALES } from '../aboutMe.js';
import { restsOnFew } from '../fewPeople.js';
import { sentences, shareInWords } from '../phrases.js';
import { placeScore } from '../scores.js';
import {
  ask,
  bars,
  breakdown,
  facts,
  isReported,
  links,
  meters,
  ranges,
  tiles,
  told,
  webLink,
} from './blocks.js';

const SAT_SECTION = { lowest: 200, highest: 800 };

const USES = [
  { use: 'required', label: 'Required', icon: 'check-circle' },
  { use: 'considered', label: 'Considered', icon: 'radio-button-unchecked' },
  { use: 'not_considered', label: 'Not considered', icon: 'block' },
];

function whoGetsIn(college) {
  const { acceptanceRate, openAdmission, admissions } = college;
  const { applied, admitted } = admissions;
  if (acceptanceRate === null)
    return openAdmission
      ? 'Admission is open: anyone who meets the basic requirements can enroll.'
      : null;
  if (restsOnFew(college, 'acceptanceRate') && admitted !== null)
    return `It had only ${countOf(applied, 'applicant')}, and admitted ${admitted || 'none'}.`;
  if (acceptanceRate === 1)
    return 'It admitted every applicant in the latest year reported.';
  return `${shareInWords(acceptanceRate, 'applicants', ['gets in', 'get in'])}.`;
}

function scoreRanges({ read, aboutMe }) {
  const range = (key, scale, score = null) => {
    const figure = read(`admissions.${key}`);
    const own =
      score !== null && isReported(figure)
        ? {
            score,
            text: `Your ${score} is ${placeScore(score, figure.value)} this range`,
          }
        : null;
    return { ...figure, scale, own };
  };
  const all = [
    range('satTotal', TEST_SCALES.sat, aboutMe.sat),
    range('satReading', SAT_SECTION),
    range('satMath', SAT_SECTION),
    range('act', TEST_SCALES.act, aboutMe.act),
  ];
  return ranges('Test scores', all, {
    caption: 'The middle half of first-years who sent scores.',
    extras: [read('admissions.satShare'), read('admissions.actShare')].filter(
      isReported
    ),
  });
}

const groupFactors = (factors) => ({
  groups: USES.map(({ use, label, icon }) => ({
    label,
    icon,
    items: factors
      .filter((factor) => factor.use === use)
      .map((factor) => factor.label),
  })).filter(({ items }) => items.length > 0),
});

function selection(context) {
  const { college, read, aboutMe } = context;
  const policy = read('testPolicy');
  const scores = college.testPolicy === 'blind' ? null : scoreRanges(context);
  const { sat, act } = aboutMe;
  return [
    meters(null, [read('acceptanceRate')]),
    bars(
      'From applying to enrolling',
      ['applied', 'admitted', 'enrolled'].map((key) =>
        read(`admissions.${key}`)
      )
    ),
    scores,
    scores?.type === 'ranges' &&
      (told('scores', { sat, act }) ??
        ask('scores', 'Add your SAT or ACT to see it on these ranges')),
    facts(
      null,
      [
        {
          ...policy,
          qualifier:
            isReported(policy) && policy.year ? `as of ${policy.year}` : null,
        },
      ],
      {
        link:
          isReported(policy) &&
          webLink(
            'Confirm this year’s policy',
            college.admissions.url ?? college.website
          ),
      }
    ),
    breakdown('groups', read('admissions.factors'), groupFactors),
  ];
}

export function admissions(context) {
  const { college, read } = context;
  const { url, applyUrl, enrolled } = college.admissions;
  return {
    lead: whoGetsIn(college),
    detail: sentences(
      enrolled > 0 &&
        `The first-year class had ${countOf(enrolled, 'student')}.`
    ),
    nothing: 'admissions figures',
    blocks: [
      ...(college.openAdmission ? [] : selection(context)),
      tiles(null, [read('admissions.fee')]),
      links(
        webLink('Admissions office', url),
        webLink('How to apply', applyUrl === url ? null : applyUrl)
      ),
    ],
  };
}
