/*
 * Whether a college gives a major. A summary's `majorCodes` has three characters for
 * each program with recent graduates, one for each pair of digits in its CIP code, so
 * a filter is a search for text. Programs that don't count as majors follow a space.
 */
import { isFourYear } from '../catalogue/college.js';
import { cipTitle, covers, fieldOf } from './majors.js';

// The first character is from a range of its own, so a match starts at a program.
const FAMILY_BASE = 0xc0;
const PAIR_BASE = 0x23;
const DIGITS = [...'0123456789'];

const markOf = (digits) =>
  String.fromCharCode(
    ...digits
      .match(/\d\d/g)
      .map(Number)
      .map((pair, at) =>
        // 99, "other", is common, and so is kept printable.
        at === 0 ? FAMILY_BASE + pair : PAIR_BASE + ((pair + 1) % 100)
      )
  );

function marksOf(cipStart) {
  const digits = cipStart.replace('.', '');
  return digits.length % 2
    ? DIGITS.map((digit) => markOf(digits + digit))
    : [markOf(digits)];
}

/** At a four-year college a certificate is an add-on, like a minor. */
const countsAsMajor = (college, { award }) =>
  award !== 'certificate' || !isFourYear(college);

/** A College's `majorCodes`, from its `academics.majors`. */
export function packMajorCodes(college, programs) {
  const cipsOf = (some) => new Set(some.map(({ cip }) => cip));
  const majors = cipsOf(programs.filter((row) => countsAsMajor(college, row)));
  const others = [...cipsOf(programs)].filter((cip) => !majors.has(cip));
  return [[...majors], others]
    .map((cips) => cips.sort().flatMap(marksOf).join(''))
    .join(' ')
    .trimEnd();
}

// A filter asks about one major thousands of times in a row.
let latest = { cips: null, marks: [] };

/** True, false, or null where the college's graduates are not reported. */
export function givesMajor({ majorCodes }, { cips, isAnyAward }) {
  if (typeof majorCodes !== 'string') return null;
  if (latest.cips !== cips) latest = { cips, marks: cips.flatMap(marksOf) };
  const { marks } = latest;
  // Hermes runs a counted loop several times faster than `some`.
  for (let index = 0; index < marks.length; index += 1) {
    const at = majorCodes.indexOf(marks[index]);
    if (at >= 0 && (isAnyAward || majorCodes.lastIndexOf(' ', at) < 0))
      return true;
  }
  return false;
}

/** The rows of a whole College's `academics.majors` for which `givesMajor` says yes. */
export const programsIn = (college, major) =>
  college.academics.majors.filter(
    (row) =>
      covers(major, row.cip) &&
      (major.isAnyAward || countsAsMajor(college, row))
  );

// Some colleges give one degree for a whole family, with specialties as tracks in it.
const GENERAL_MAJORS = {
  14: { label: 'general engineering', cips: ['14.01'] },
  26: { label: 'general biology', cips: ['26.01'] },
  52: { label: 'general business', cips: ['52.01', '52.0201'] },
};

/** The general Major of the family that a major is first filed under, or null. */
export const generalMajorOf = ({ cips }) =>
  GENERAL_MAJORS[cips[0].slice(0, 2)] ?? null;

/** The college lists it, but nobody finished it: it may be new, or closing. */
export const listsWithoutGraduates = (college, major) =>
  !givesMajor(college, major) &&
  college.academics.cipsWithoutGraduates.some((cip) => covers(major, cip));

export const fieldKey = ({ cip, award }) => `${fieldOf(cip)} ${award}`;

/**
 * `{title, earnings, debt}` of the four-digit field that a row's earnings and debt
 * belong to. The figures are the median college's for the same award, or null.
 */
export function fieldFacts(row, meta) {
  const [earnings = null, debt = null] =
    meta?.fieldMedians?.[fieldKey(row)] ?? [];
  return { title: cipTitle(fieldOf(row.cip), meta), earnings, debt };
}
