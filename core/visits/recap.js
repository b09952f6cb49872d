import { categoriesWith, MAX_STARS } from '../categories.js';
import { questionOf } from './asking.js';
import { answersOf, entriesOf, ratingsOf } from './digest.js';
import { questionText } from './questions.js';
import { fullWhenText } from './times.js';

const GROUPS = [
  ['Impressions', ({ kind }) => kind === 'impression'],
  ['Pros', ({ kind, tag }) => kind === 'note' && tag === 'pro'],
  ['Cons', ({ kind, tag }) => kind === 'note' && tag === 'con'],
  [
    'Other notes',
    ({ kind, tag }) => kind === 'note' && tag !== 'pro' && tag !== 'con',
  ],
  ['Photo captions', ({ kind }) => kind === 'photo'],
];

const listed = (title, lines) =>
  lines.length > 0 &&
  [title, ...lines.map((line) => `• ${line.replaceAll('\n', '\n  ')}`)].join(
    '\n'
  );

/**
 * What a recap can hold, each part with the records that it `holds`. A record
 * belongs to the first part that takes it, and a private part is shared only
 * when it is chosen.
 */
const PARTS = [
  {
    id: 'onlyMe',
    label: '“Only me” notes and captions',
    isPrivate: true,
    holds: { entries: (entry) => entry.private },
  },
  {
    id: 'own',
    label: 'Your notes and captions',
    holds: { entries: (entry, visit) => entry.authorId === visit.studentId },
  },
  {
    id: 'parents',
    label: 'Parents’ notes and captions',
    holds: { entries: () => true },
  },
  { id: 'ratings', label: 'Ratings', holds: { ratings: () => true } },
  {
    id: 'answers',
    label: 'Reflection answers',
    isPrivate: true,
    holds: { answers: () => true },
  },
];

/** The visit's `entries`, `ratings` and `answers` that are in these parts. */
function contentsOf(records, visit, partIds) {
  const chosen = (kind, all) =>
    all.filter((record) =>
      partIds.includes(
        PARTS.find(({ holds }) => holds[kind]?.(record, visit)).id
      )
    );
  return {
    entries: chosen('entries', entriesOf(records, visit.id)).filter(
      ({ text }) => text
    ),
    ratings: chosen('ratings', ratingsOf(records, visit.id)),
    answers: chosen('answers', answersOf(records, visit.id)),
  };
}

/** The parts that have anything in them, as `{id, label, isPrivate}`, the private ones last. */
export const recapParts = (records, visit) =>
  PARTS.filter(
    ({ id }) =>
      Object.values(contentsOf(records, visit, [id])).flat().length > 0
  ).sort((a, b) => Boolean(a.isPrivate) - Boolean(b.isPrivate));

export const PUBLIC_PART_IDS = PARTS.filter(({ isPrivate }) => !isPrivate).map(
  ({ id }) => id
);

/** These parts of a visit as plain text. Words that are not the student's say whose they are. */
export function recapAsText(
  records,
  visit,
  college,
  partIds = PUBLIC_PART_IDS
) {
  const { entries, ratings, answers } = contentsOf(records, visit, partIds);
  const credited = (entry) =>
    [
      // The student's own questions are private, even where an answer is not.
      entry.private ? questionOf(records, entry) : entry.asked,
      entry.text,
      entry.authorId !== visit.studentId && `(${entry.authorName})`,
    ]
      .filter(Boolean)
      .join(' ');
  const rated = ({ category, stars }) =>
    `${categoriesWith(records.category).byId[category].label}: ${stars} of ${MAX_STARS}`;

  return [
    `${college.name}\n${fullWhenText(visit, college.timeZone)}`,
    ...GROUPS.map(([title, belongs]) =>
      listed(title, entries.filter(belongs).map(credited))
    ),
    listed('Ratings', ratings.map(rated)),
    ...answers.map(
      ({ questionId, answer }) => `${questionText(questionId)}\n${answer}`
    ),
  ]
    .filter(Boolean)
    .join('\n\n');
}
