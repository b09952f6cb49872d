import { categoriesWith } from '../categories.js';
import { byCreation } from '../order.js';
import { visitPartId } from '../records.js';
import { countOf } from '../words.js';
import { isBarePlace } from './campusPlaces.js';
import { isDealBreaker } from './dealBreakers.js';
import { REFLECTION_QUESTIONS } from './questions.js';
import { arrangeVisits } from './states.js';

const MIDDLE_STARS = 3;

// Every card on a screen asks at once, so each version of the entries is grouped once.
const groupings = new WeakMap();

function groupByVisit(entriesById) {
  const groups = new Map();
  for (const entry of Object.values(entriesById)) {
    if (!groups.has(entry.visitId)) groups.set(entry.visitId, []);
    groups.get(entry.visitId).push(entry);
  }
  for (const group of groups.values()) group.sort(byCreation);
  return groups;
}

/** A visit's entries, oldest first. */
export function entriesOf({ entry: entriesById }, visitId) {
  if (!groupings.has(entriesById)) {
    groupings.set(entriesById, groupByVisit(entriesById));
  }
  return groupings.get(entriesById).get(visitId) ?? [];
}

/** The entries of every visit to a college, the latest visit's first. */
export const entriesAt = (records, collegeId) =>
  arrangeVisits(Object.values(records.visit))
    .begun.filter((visit) => visit.collegeId === collegeId)
    .flatMap(({ id }) => entriesOf(records, id));

/** A visit's rating records, in the order of the categories. */
export const ratingsOf = (records, visitId) =>
  categoriesWith(records.category)
    .all.map(({ id }) => records.rating[visitPartId(visitId, id)])
    .filter(Boolean);

/** A visit's reflection records, in the order of the questions. */
export const answersOf = (records, visitId) =>
  REFLECTION_QUESTIONS.map(
    ({ id }) => records.reflection[visitPartId(visitId, id)]
  ).filter(Boolean);

/**
 * The best pro or the worst con. Deal-breakers come first, then notes that say
 * more than a place's name, then the student's own words, then the category that
 * they rated highest (or lowest), then the fullest note.
 */
export function strongestNote(entries, ratings, tag) {
  const direction = tag === 'pro' ? 1 : -1;
  const starsFor = ({ category }) =>
    ratings.find((rating) => rating.category === category)?.stars ??
    MIDDLE_STARS;
  const isOwn = (note) => note.authorRole === 'student';
  const outranks = (a, b) =>
    isDealBreaker(a) - isDealBreaker(b) ||
    isBarePlace(b.text) - isBarePlace(a.text) ||
    isOwn(a) - isOwn(b) ||
    direction * (starsFor(a) - starsFor(b)) ||
    a.text.length - b.text.length;

  return entries
    .filter((entry) => entry.kind === 'note' && entry.tag === tag)
    .reduce(
      (best, note) => (best && outranks(note, best) <= 0 ? best : note),
      null
    );
}

const saysMore = ({ text }) => text && !isBarePlace(text);

/**
 * What stands for a visit on its card: the best pro and the worst con. A bare
 * place does only if nothing fuller was written, even an impression or a caption.
 */
export function headlines(entries, ratings) {
  const strongest = ['pro', 'con'].flatMap(
    (tag) => strongestNote(entries, ratings, tag) ?? []
  );
  if (strongest.some(saysMore)) return strongest.filter(saysMore);
  const [fullest] = entries
    .filter(saysMore)
    .sort((a, b) => b.text.length - a.text.length);
  return fullest ? [fullest] : strongest;
}

export const isPhoto = ({ kind }) => kind === 'photo';

/** "3 photos · 5 notes", leaving out what there is none of. */
export const contentsText = (entries) =>
  ['photo', 'note', 'impression']
    .map((kind) => [entries.filter((e) => e.kind === kind).length, kind])
    .filter(([count]) => count > 0)
    .map(([count, kind]) => countOf(count, kind))
    .join(' · ');
