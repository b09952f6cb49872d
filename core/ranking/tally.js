import { townsAmong } from '../namesakes.js';
import { byCreation } from '../order.js';
import { isDealBreaker } from '../visits/dealBreakers.js';
import { byStart, hasBegun } from '../visits/states.js';

const UNKNOWN = { name: 'Unknown college' };

const greatestDivisor = (a, b) => (b === 0n ? a : greatestDivisor(b, a % b));

/**
 * Puts a college's average stars over one denominator, `scale`, so that scores
 * need only whole numbers. They are BigInts because the common multiple of
 * sixteen visit counts can pass 2^53.
 */
function putOnOneScale(college) {
  const categories = Object.values(college.stars);
  let scale = 1n;
  for (const { count } of categories) {
    const visits = BigInt(count);
    if (scale % visits !== 0n) scale *= visits / greatestDivisor(scale, visits);
  }
  for (const stars of categories) {
    stars.scaled = (BigInt(stars.total) * scale) / BigInt(stars.count);
  }
  college.scale = scale;
}

function identify(colleges, summaryOf) {
  const summaries = colleges.map(
    ({ collegeId }) => summaryOf(collegeId) ?? UNKNOWN
  );
  const townOf = townsAmong(summaries);
  colleges.forEach((college, at) => {
    college.name = summaries[at].name + townOf(summaries[at]);
    college.sortName = college.name.toLowerCase();
    college.isClosed = Boolean(summaries[at].closed);
  });
}

/** What stands beside a college's score, and never enters it. */
function addRemarks(colleges, { visit, unseen, entry }) {
  const collegeOf = ({ visitId }) =>
    visit[visitId] && hasBegun(visit[visitId])
      ? colleges.get(visit[visitId].collegeId)
      : undefined;
  for (const mark of Object.values(unseen)) collegeOf(mark)?.unseen.push(mark);
  for (const note of Object.values(entry)
    .filter(isDealBreaker)
    .sort(byCreation))
    collegeOf(note)?.dealBreakers.push(note);
}

/**
 * Every saved or visited college, with the stars of its completed visits summed
 * by category. Weights play no part, so one tally serves a whole slider drag.
 * Each also has the `unseen` records and the `dealBreakers` of its visits.
 */
export function tallyColleges(records, summaryOf) {
  const { listEntry, visit, rating } = records;
  const colleges = new Map();
  const collegeFor = (collegeId) => {
    if (!colleges.has(collegeId)) {
      colleges.set(collegeId, {
        collegeId,
        name: '',
        sortName: '',
        isClosed: false,
        status: listEntry[collegeId]?.status ?? null,
        completedVisits: [],
        stars: {},
        scale: 1n,
        unseen: [],
        dealBreakers: [],
      });
    }
    return colleges.get(collegeId);
  };

  Object.keys(listEntry).forEach(collegeFor);

  const starsByVisit = new Map();
  for (const record of Object.values(visit)) {
    if (!hasBegun(record)) continue;
    const college = collegeFor(record.collegeId);
    if (record.state !== 'completed') continue;
    college.completedVisits.push(record);
    starsByVisit.set(record.id, college.stars);
  }

  // With thousands of ratings and no JIT, Object.values takes twice as long.
  for (const id in rating) {
    const { visitId, category, stars } = rating[id];
    const byCategory = starsByVisit.get(visitId);
    if (!byCategory) continue;
    const sum = byCategory[category];
    if (sum) {
      sum.total += stars;
      sum.count += 1;
    } else {
      byCategory[category] = { total: stars, count: 1, scaled: 0n };
    }
  }

  addRemarks(colleges, records);
  const tallied = [...colleges.values()];
  tallied.forEach(putOnOneScale);
  identify(tallied, summaryOf);
  return tallied;
}

/** A college's average stars in one category, or null. For display only. */
export function averageStars(college, category) {
  const stars = college.stars[category];
  return stars ? stars.total / stars.count : null;
}

/** Where a rating given after the fact goes. Undefined before a first visit. */
export const latestVisit = ({ completedVisits }) =>
  [...completedVisits].sort(byStart).at(-1);
