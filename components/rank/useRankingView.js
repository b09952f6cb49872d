import { useState } from 'react';
import { withUnratedByNeeds } from '@/core/needs/visitNext';
import { inOrder, PRICE } from '@/core/ranking/order';
import { useFamilyPrice } from '@/hooks/colleges/useFamilyPrice';
import { useRanking } from '@/hooks/records/useRanking';
import { useCatalogue } from '@/stores/catalogue';
import { useNeeds } from './needs/useNeeds';

/** The ranking as the list shows it: `listed` is its rows in the chosen `order`. */
export function useRankingView() {
  const ranking = useRanking();
  const byId = useCatalogue((state) => state.byId);
  const { priceFor } = useFamilyPrice();
  const { needs, judgedOf } = useNeeds();
  const [chosen, setOrder] = useState(null);

  const categories = ranking.weights
    .filter(({ enabled }) => enabled)
    .map(({ category }) => category);
  const order = [PRICE, ...categories].includes(chosen) ? chosen : null;
  const priceOf = (id) =>
    byId[id] && !byId[id].closed ? priceFor(byId[id]) : null;

  return {
    ...ranking,
    listed: inOrder(withUnratedByNeeds(ranking.rows, judgedOf), order, priceOf),
    needs,
    judgedOf,
    categories,
    order,
    setOrder,
  };
}
