import { useMemo } from 'react';
import { groupOutbox } from '@/lib/sync/outboxRules';
import { useRecords } from '@/stores/records';

/** The unsent items, as `{pending, held, failed}`. */
export function useOutbox() {
  const items = useRecords((state) => state.items);
  return useMemo(() => groupOutbox(items), [items]);
}
