import { keep, useRecords } from '@/stores/records';

/**
 * Like useState, but kept for this account on this device: for drafts and
 * choices that must survive a dead battery. Setting undefined clears it.
 */
export function useKeptState(key, initial) {
  const value = useRecords((state) => state.kept[key]);
  return [value ?? initial, (next) => keep(key, next)];
}
