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
  const { priceFor, aboutMe } = useFamilyPrice();
  const [sort, setSort] = useState('best');
  const [filters, setFilters] = useKeptState(KEPT.filters, NO_FILTERS);

  const found = useMemo(
    () => finder.find({ q, filters, sort, priceFor }),
    [finder, q, filters, sort, priceFor]
  );
  const chosen = useMemo(() => chosenFilters(filters), [filters]);
  const figureId = figureOfInterest(sort, chosen);
  const { tuitionRate } = filters;
  const view = useMemo(
    () => ({ figureId, tuitionRate, priceFor, aboutMe }),
    [figureId, tuitionRate, priceFor, aboutMe]
  );

  function changeFilters(change) {
    const next = { ...filters, ...change };
    setFilters(
      chosenFilters(next).length > 0 ? next : { tuitionRate: next.tuitionRate }
    );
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
    hiddenByFilters: found.total === 0 ? finder.find({ q, limit: 0 }).total : 0,
  };
}
