import { withinReachFirst } from './distance.js';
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
     * `priceFor(college)` replaces the average net price, for a family that knows
     * its own, and `aboutMe` gives home's `zip` or `homeState`. Without `limit`, every match is returned.
     * `terms` are what the text was read as, each `{label, without}` with the text
     * that is left without it. `hidden` is the college named, if filters drop it.
     */
    find({
      q = '',
      filters = {},
      sort = 'best',
      priceFor,
      aboutMe = {},
      offset = 0,
      limit = Infinity,
    } = {}) {
      const view = { tuitionRate: filters.tuitionRate, priceFor, aboutMe };
      const matched =
        q.trim() === ''
          ? { items: withinReachFirst(open, aboutMe) }
          : (match ??= createMatcher(open, wordIndex))(q, aboutMe);
      const { items, unreported } = applyFilters(matched, filters, view);

      const { named, terms = [], notice = null, needsHome = false } = matched;
      const meant = named ?? matched.likeliest;
      const leading = named && items[0] === named ? [named] : [];
      const sorted = leading.concat(
        sortColleges(items.slice(leading.length), sort, view)
      );
      return {
        items: sorted.slice(offset, offset + limit),
        total: items.length,
        unreported,
        terms,
        notice,
        needsHome,
        hidden: meant && items[0] !== meant ? meant : null,
      };
    },
  };
}
