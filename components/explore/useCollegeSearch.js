import { useMemo, useState } from 'react';
import { KEPT } from '@/constants/StoredKeys';
import { chosenFilters } from '@/core/search/chosenFilters';
import { figureOfInterest } from '@/core/search/rowFigures';
import { useFamilyPrice } from '@/hooks/colleges/useFamilyPrice';
import { useKeptState } from '@/hooks/records/useKeptState';
import { useCatalogue } from '@/stores/catalogue';

const NO_FILTERS = {};

/** Explore's filters and order, and the colleges that they leave of those matching `q`. */
export function useCollegeSearch(q) {
  const finder = useCatalogue((state) => state.finder);
  const meta = useCatalogue((state) => state.meta);
  const { priceFor, aboutMe } = useFamilyPrice();
  const [sort, setSort] = useState('best');
  const [filters, setFilters] = useKeptState(KEPT.filters, NO_FILTERS);

  const found = useMemo(
    () => finder.find({ q, filters, sort, priceFor, aboutMe }),
    [finder, q, filters, sort, priceFor, aboutMe]
  );
  const chosen = useMemo(
    () => chosenFilters(filters, { meta, aboutMe }),
    [filters, meta, aboutMe]
  );
  const figureId = figureOfInterest(sort, chosen);
  const { tuitionRate } = filters;
  const mayNameAPlace = found.terms.length > 0;
  const view = useMemo(
    () => ({ figureId, tuitionRate, priceFor, aboutMe, mayNameAPlace }),
    [figureId, tuitionRate, priceFor, aboutMe, mayNameAPlace]
  );

  function changeFilters(change) {
    const next = { ...filters, ...change };
    // Including the unreported ends with the last filter.
    const isCleared =
      chosenFilters(next, { aboutMe }).length === 0 &&
      !change.includeUnreported;
    setFilters(isCleared ? { ...next, includeUnreported: undefined } : next);
  }

  return {
    ...found,
    q,
    sort,
    setSort,
    filters,
    chosen,
    changeFilters,
    clearFilters: () => setFilters(undefined),
    view,
    hiddenByFilters:
      found.total === 0 ? finder.find({ q, aboutMe, limit: 0 }).total : 0,
  };
}
