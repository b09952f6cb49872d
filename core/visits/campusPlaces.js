import { foldText } from '../search/normalize.js';

/**
 * The stops of a campus tour, each with the category that it speaks to and the
 * usual reasons to like or dislike it. Photos are stored under these names.
 */
export const PLACES = [
  {
    name: 'Dorm',
    category: 'housing',
    icon: 'bed',
    pro: ['roomy', 'clean', 'has AC', 'private bath', 'good lounges'],
    con: ['small', 'noisy', 'no AC', 'run-down', 'far from class'],
  },
  {
    name: 'Dining hall',
    category: 'dining',
    icon: 'restaurant',
    pro: ['tasty', 'lots of choice', 'fresh', 'open late', 'fits my diet'],
    con: ['bland', 'little choice', 'crowded', 'closes early', 'pricey'],
  },
  {
    name: 'Classroom',
    category: 'academics',
    icon: 'school',
    pro: ['small class', 'great professor', 'lively', 'modern'],
    con: ['huge lecture', 'dull', 'nobody spoke', 'dated'],
  },
  {
    name: 'Library',
    category: 'facilities',
    icon: 'local-library',
    pro: ['quiet', 'lots of seats', 'bright', 'open late'],
    con: ['noisy', 'few seats', 'gloomy', 'closes early'],
  },
  {
    name: 'Quad',
    category: 'campus_beauty',
    icon: 'park',
    pro: ['green', 'lively', 'beautiful', 'easy to walk'],
    con: ['empty', 'all concrete', 'construction', 'spread out'],
  },
  {
    name: 'Student center',
    category: 'student_life',
    icon: 'groups',
    pro: ['friendly', 'lots of clubs', 'lively', 'good hangouts'],
    con: ['empty', 'cliquey', 'little to do', 'dated'],
  },
  {
    name: 'Lab',
    category: 'facilities',
    icon: 'science',
    pro: ['new equipment', 'hands-on', 'open to first-years', 'roomy'],
    con: ['old equipment', 'cramped', 'grad students only'],
  },
  {
    name: 'Gym',
    category: 'facilities',
    icon: 'fitness-center',
    pro: ['new', 'roomy', 'has a pool', 'free classes'],
    con: ['crowded', 'small', 'dated', 'costs extra'],
  },
  {
    name: 'Town',
    category: 'location',
    icon: 'storefront',
    pro: ['walkable', 'lots to do', 'feels safe', 'good transit'],
    con: ['remote', 'little to do', 'feels unsafe', 'need a car', 'pricey'],
  },
  {
    name: 'Stadium',
    category: 'athletics',
    icon: 'sports-soccer',
    pro: ['school spirit', 'great fields', 'free tickets', 'close by'],
    con: ['no spirit', 'run-down', 'pricey tickets', 'far away'],
  },
];

export const PLACE_NAMES = PLACES.map(({ name }) => name);

const PLACE_BY_NAME = new Map(PLACES.map((place) => [place.name, place]));
const FOLDED_NAMES = new Set(PLACE_NAMES.map(foldText));
const LONGEST_BARE_TEXT = 20;

/** Whether a text says no more than a place's name, tapped or typed. */
export const isBarePlace = (text) =>
  text.length <= LONGEST_BARE_TEXT && FOLDED_NAMES.has(foldText(text));

const about = (placeName, words) =>
  [placeName, words].filter(Boolean).join(': ');

/** The text and category of a note from a place, typed words, or both. */
export function noteFrom({ place: placeName, note, category }) {
  const place = PLACE_BY_NAME.get(placeName);
  return {
    text: about(place?.name, note.trim()),
    category: place?.category ?? category ?? null,
  };
}

/**
 * The reasons that can fill out a pro or con on a place, as `{reason, isGiven,
 * text}`, where `text` is the note once that reason is tapped. A note with words
 * of its own has none.
 */
export function reasonsFor({ text, tag }) {
  const [placeName, ...rest] = text.split(': ');
  const offered = PLACE_BY_NAME.get(placeName)?.[tag] ?? [];
  const given = rest.length > 0 ? rest.join(': ').split(', ') : [];
  if (!given.every((reason) => offered.includes(reason))) return [];
  return offered.map((reason) => {
    const isGiven = given.includes(reason);
    const after = isGiven
      ? given.filter((other) => other !== reason)
      : [...given, reason];
    return { reason, isGiven, text: about(placeName, after.join(', ')) };
  });
}

/** A photo's fields once it has this place, or none. Its category follows, unless it was chosen apart. */
export function placed(photo, place) {
  const categoryOf = (name) => PLACE_BY_NAME.get(name)?.category ?? null;
  const follows = !photo.category || photo.category === categoryOf(photo.place);
  return { place, category: follows ? categoryOf(place) : photo.category };
}
