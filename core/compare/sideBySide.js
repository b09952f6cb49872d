import { foldText } from '../search/normalize.js';
import { questionOf } from '../visits/asking.js';
import { PLACES } from '../visits/campusPlaces.js';
import { entriesAt } from '../visits/digest.js';
import { hasBegun } from '../visits/states.js';

/** Case and punctuation make no other topic. */
const keyOf = (topic) => topic && (foldText(topic) || topic);

/**
 * The entries of the visited ones of `columns`, by the topic that `topicOf` gives:
 * `{topic, columns}`, each column with its `entries`. The most widely covered come first.
 */
function byTopic(columns, records, topicOf) {
  const visits = Object.values(records.visit).filter(hasBegun);
  const visited = columns
    .filter(({ id }) => visits.some(({ collegeId }) => collegeId === id))
    .map((column) => ({ ...column, entries: entriesAt(records, column.id) }));
  const topics = visited.flatMap(({ entries }) => entries.map(topicOf));
  const coverage = (row) =>
    row.columns.filter(({ entries }) => entries.length > 0).length;

  return [...new Map(topics.filter(Boolean).map((each) => [keyOf(each), each]))]
    .map(([key, topic]) => ({
      topic,
      columns: visited.map((column) => ({
        ...column,
        entries: column.entries.filter(
          (entry) => keyOf(topicOf(entry)) === key
        ),
      })),
    }))
    .sort((a, b) => coverage(b) - coverage(a));
}

/** A row for each question with an answer. Questions in the same words are one. */
export const compareAnswers = (columns, records) =>
  byTopic(columns, records, (entry) => questionOf(records, entry));

/** A row for each place with a photo, in the order of a tour. */
export function comparePhotos(columns, records) {
  const rows = byTopic(columns, records, ({ place }) => place);
  return PLACES.flatMap(({ name }) =>
    rows.filter(({ topic }) => topic === name)
  );
}
