import { categoriesWith } from '@/core/categories';
import { useRecords } from '@/stores/records';

/** `{all, byId}` of `{id, label, icon, anchors}`, the student's own included. */
export const useCategories = () =>
  useRecords((state) => categoriesWith(state.records.category));

/** What an entry can be filed under, as a chooser's options. */
export const useCategoryOptions = () => [
  { id: null, label: 'None' },
  ...useCategories().all.map(({ id, label }) => ({ id, label })),
];
