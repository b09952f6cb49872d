import { CATEGORY_BY_ID, MAX_STARS } from '../categories.js';
import { answersOf, entriesOf, ratingsOf } from './digest.js';
import { questionText } from './questions.js';
import { whenText } from './times.js';

const GROUPS = [
  ['Impressions', ({ kind }) => kind === 'impression'],
  ['Pros', ({ kind, tag }) => kind === 'note' && tag === 'pro'],
  ['Cons', ({ kind, tag }) => kind === 'note' && tag === 'con'],
  [
    'Other notes',
    ({ kind, tag }) => kind === 'note' && tag !== 'pro' && tag !== 'con',
  ],
  ['Photo captions', ({ kind, text }) => kind === 'photo' && text],
];

const listed = (title, lines) =>
  lines.length > 0 &&
  [title, ...lines.map((line) => `• ${line.replaceAll('\n', '\n  ')}`)].join(
    '\n'
  );

/** A visit as plain text to write an essay from. Words that are not the student's say whose they are. */
export function recapAsText(records, visit, collegeName) {
  const entries = entriesOf(records, visit.id);
  const credited = ({ text, authorId, authorName }) =>
    authorId === visit.studentId ? text : `${text} (${authorName})`;
  const ratings = ratingsOf(records, visit.id).map(
    ({ category, stars }) =>
      `${CATEGORY_BY_ID[category].label}: ${stars} of ${MAX_STARS}`
  );

  return [
    `${collegeName}\n${whenText(visit)}`,
    ...GROUPS.map(([title, belongs]) =>
      listed(title, entries.filter(belongs).map(credited))
    ),
    listed('Ratings', ratings),
    ...answersOf(records, visit.id).map(
      ({ questionId, answer }) => `${questionText(questionId)}\n${answer}`
    ),
  ]
    .filter(Boolean)
    .join('\n\n');
}
