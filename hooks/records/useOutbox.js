import { useMemo } from 'react';
import { groupOutbox } from '@/lib/sync/outboxRules';
import { useRecords } from '@/stores/records';
import { usePhotoBatches } from './usePhotoBatches';

const asItems = ({ waiting, at }) =>
  waiting.map((id) => ({ id, at, label: 'Photo', status: 'pending' }));

/** The unsent items, and the photos on their way to becoming one, as `{pending, held, failed}`. */
export function useOutbox() {
  const items = useRecords((state) => state.items);
  const batches = usePhotoBatches();
  return useMemo(() => {
    const groups = groupOutbox(items);
    return {
      ...groups,
      pending: [...groups.pending, ...batches.flatMap(asItems)],
    };
  }, [items, batches]);
}
