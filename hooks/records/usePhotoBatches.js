import { useShallow } from 'zustand/react/shallow';
import { selectPhotoBatches } from '@/stores/actions/photos';
import { useRecords } from '@/stores/records';

/** The chosen photos that have yet to become entries. */
export const usePhotoBatches = () => useRecords(useShallow(selectPhotoBatches));
