import { averageStars } from '../ranking/tally.js';
import { isDealBreaker } from '../visits/dealBreakers.js';
import { entriesOf } from '../visits/digest.js';
import { arrangeVisits } from '../visits/states.js';

/**
 * The stars behind the Fit Scores of `columns`, from the ranking. `categories`
 * are those turned on that any of them has a rating in. `rated` are the columns
 * with a rating, each with `stars` for every category: null where it has none.
 */
export function compareRatings(
  columns,
  { weights, categoryById, rowByCollege }
) {
  const starsOf = ({ id }, category) =>
    rowByCollege.has(id)
      ? averageStars(rowByCollege.get(id).college, category)
      : null;
  const categories = weights
    .filter(({ enabled }) => enabled)
    .map(({ category }) => categoryById[category])
    .filter(({ id }) => columns.some((column) => starsOf(column, id) !== null));
  const rated = columns
    .map((column) => ({
      ...column,
      stars: categories.map(({ id }) => starsOf(column, id)),
    }))
    .filter(({ stars }) => stars.some((each) => each !== null));
  return { categories, rated };
}

/** The visited ones of `columns`, each with `notes.pro` and `notes.con`, deal-breakers and then the latest visit first. */
export function compareNotes(columns, records) {
  const { begun } = arrangeVisits(Object.values(records.visit));
  return columns.flatMap((column) => {
    const visits = begun.filter(({ collegeId }) => collegeId === column.id);
    if (visits.length === 0) return [];
    const entries = visits.flatMap(({ id }) => entriesOf(records, id));
    const tagged = (wanted) =>
      entries.filter(({ kind, tag }) => kind === 'note' && tag === wanted);
    const con = tagged('con').sort(
      (a, b) => isDealBreaker(b) - isDealBreaker(a)
    );
    return { ...column, notes: { pro: tagged('pro'), con } };
  });
}
