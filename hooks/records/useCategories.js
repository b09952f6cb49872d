import { categoriesWith } from '@/core/categories';
import { useRecords } from '@/stores/records';

/** `{all, byId}` of `{id, label, icon, anchors}`, the student's own included. */
export const useCategories = () =>
  useRecords((state) => categoriesWith(state.records.category));
