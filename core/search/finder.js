import { applyFilters } from './filters.js';
import { createMatcher } from './matcher.js';
import { sortColleges } from './sorts.js';

/** Searches summaries that are in the order that prepareSearch gave them. */
export function createFinder(summaries) {
  const open = summaries.filter((college) => !college.closed);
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
        q.trim() === '' ? open : (match ??= createMatcher(open))(q);
      const { items, unreported } = applyFilters(matches, filters, view);
      return {
        items: sortColleges(items, sort, view).slice(offset, offset + limit),
        total: items.length,
        unreported,
      };
    },
  };
}
