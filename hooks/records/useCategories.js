import { categoriesWith } from '@/core/categories';
import { useRecords } from '@/stores/records';

/** `{all, byId}` of `{id, label, icon, anchors}`, the student's own included. */
export const useCategories = () =>
  useRecords((state) => categoriesWith(state.records.category));

/** `{options, value}` for a chooser of an entry's category, "None" first. */
export function useCategoryOptions(chosen) {
  const { all, byId } = useCategories();
  return {
    options: [
      { id: null, label: 'None' },
      ...all.map(({ id, label }) => ({ id, label })),
    ],
    value: byId[chosen]?.id ?? null,
  };
}
