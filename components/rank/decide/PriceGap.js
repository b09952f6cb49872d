import Notice from '@/components/ui/feedback/Notice';
import { differenceText } from '@/core/prices/fitAgainstPrice';
import { usePricing } from './usePricing';

/** What the dearer of two scored `rows` buys. Nothing where either has no price. */
export default function PriceGap({ rows }) {
  const priced = rows.map(usePricing());
  if (priced.includes(null)) return null;
  const [cheaper, dearer] = [...priced].sort(
    (a, b) => a.amount - b.amount || b.score - a.score
  );
  return (
    <Notice icon="payments">
      {dearer.row.college.name}: {differenceText(dearer, cheaper)}
    </Notice>
  );
}
