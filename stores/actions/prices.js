import { setPrice } from '@/lib/sync/operations/prices';
import { write } from '@/stores/records';
import { showToast } from '@/stores/ui/messages';

export const savePrice = (collegeId, { source, cost, grants, loans }) =>
  write(setPrice, { collegeId, price: { source, cost, grants, loans } });

/** Takes the record, and resolves to whether it could. */
export async function removePrice(price) {
  const { collegeId } = price;
  if (!(await write(setPrice, { collegeId, price: null }))) return false;
  showToast('Price removed', {
    label: 'Undo',
    onPress: () => savePrice(collegeId, price),
  });
  return true;
}
