import { applyFilters } from './filters.js';
import { createMatcher } from './matcher.js';
import { sortColleges } from './sorts.js';
import { packWordIndex } from './wordIndex.js';

const openOnes = (summaries) => summaries.filter((college) => !college.closed);

export const indexWords = (summaries) =>
  packWordIndex(openOnes(summaries).map((college) => college.search));

/** Searches summaries in the order that prepareSearch gave them, by their `indexWords`. */
export function createFinder(summaries, wordIndex) {
  const open = openOnes(summaries);
  // Browsing needs no matcher, so the first screen doesn't wait for one.
  let match;

  return {
    /**
     * `priceFor(college)` replaces the average net price, for a family that
     * knows its own. Without `limit`, every match is returned.
     */
    find({
      q = '',
      filters = {},
      sort = 'best',
      priceFor,
      offset = 0,
      limit = Infinity,
    } = {}) {
      const view = { tuitionRate: filters.tuitionRate, priceFor };
      const matches =
        q.trim() === '' ? open : (match ??= createMatcher(open, wordIndex))(q);
      const { items, unreported } = applyFilters(matches, filters, view);
      return {
        items: sortColleges(items, sort, view).slice(offset, offset + limit),
        total: items.length,
        unreported,
      };
    },
  };
}
