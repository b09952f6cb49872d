// What the student told About me that a college must have. Needs sit beside a Fit Score, and never enter it.
import { formatMoney } from '../format.js';
import { givesMajor } from '../majors/offered.js';
import { majorsOf, teamInWords } from '../profile/aboutMe.js';
import { wholeYearPrice } from '../profile/familyPrice.js';
import { milesFromHome } from '../profile/home.js';
import { SIZE_BANDS, sizeBand } from '../sizeBands.js';
import { hasTeam } from '../sports.js';
import { countOf } from '../words.js';

const atMost = (value, most) => (value === null ? null : value <= most);

/**
 * Each need as `{kind, label, isMetBy}`. `isMetBy(summary)` is true, false, or
 * null where the college's figure is unknown, which is neither met nor missed.
 */
export function needsOf(aboutMe, meta) {
  const { sport, zip, maxMiles, budget, sizes } = aboutMe;
  return [
    ...majorsOf(aboutMe, meta).map((major) => ({
      kind: 'major',
      label: major.label,
      major,
      isMetBy: (college) => givesMajor(college, major),
    })),
    sport && {
      kind: 'sport',
      label: teamInWords(aboutMe),
      isMetBy: (college) => hasTeam(college, aboutMe),
    },
    zip &&
      maxMiles && {
        kind: 'distance',
        label: `Within ${countOf(maxMiles, 'mile')}`,
        isMetBy: (college) => atMost(milesFromHome(college, aboutMe), maxMiles),
      },
    Number.isInteger(budget) && {
      kind: 'budget',
      label: `Up to ${formatMoney(budget)} a year`,
      isMetBy: (college) => atMost(wholeYearPrice(college, aboutMe), budget),
    },
    sizes && {
      kind: 'size',
      label: SIZE_BANDS.filter(({ id }) => sizes.includes(id))
        .map(({ label }) => label)
        .join(' or '),
      isMetBy: (college) =>
        sizeBand(college) && sizes.includes(sizeBand(college)),
    },
  ].filter(Boolean);
}

/** The needs that a college's summary has `met` and `missed`, and those `unknown`. */
export function judgeNeeds(college, needs) {
  const judged = { met: [], missed: [], unknown: [], count: needs.length };
  for (const need of needs) {
    const isMet = college ? need.isMetBy(college) : null;
    judged[isMet === null ? 'unknown' : isMet ? 'met' : 'missed'].push(need);
  }
  return judged;
}

/** "Meets 4 of 5 needs", with how many can't be told. */
export function needsText({ met, unknown, count }) {
  const unsure = unknown.length > 0 ? `, ${unknown.length} unknown` : '';
  return `Meets ${met.length} of ${countOf(count, 'need')}${unsure}`;
}
