import { useState } from 'react';
import { inOrder, PRICE } from '@/core/ranking/order';
import { useFamilyPrice } from '@/hooks/colleges/useFamilyPrice';
import { useRanking } from '@/hooks/records/useRanking';
import { useCatalogue } from '@/stores/catalogue';

/** The ranking as the list shows it: `listed` is its rows in the chosen `order`. */
export function useRankingView() {
  const ranking = useRanking();
  const byId = useCatalogue((state) => state.byId);
  const { priceFor } = useFamilyPrice();
  const [chosen, setOrder] = useState(null);

  const categories = ranking.weights
    .filter(({ enabled }) => enabled)
    .map(({ category }) => category);
  const order = [PRICE, ...categories].includes(chosen) ? chosen : null;
  const priceOf = (id) => (byId[id] ? priceFor(byId[id]) : null);

  return {
    ...ranking,
    listed: inOrder(ranking.rows, order, priceOf),
    categories,
    order,
    setOrder,
  };
}
