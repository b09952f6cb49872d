import { openTab } from '@/components/frame/openTab';
import { useCanEdit } from '@/hooks/account/useUser';
import { addToComparison, reportFull } from '@/stores/actions/comparison';
import { showToast } from '@/stores/ui/messages';
import { useComparison } from './useComparison';

/** A profile's `{title, onPress}`. Once the college is in a slot, it leads to Compare. */
export function useAddToCompare(collegeId) {
  const isAdded = useComparison().collegeIds.includes(collegeId);
  const path = useCanEdit() ? '/rank/compare' : '/compare';
  const open = () => openTab(path);

  function add() {
    if (addToComparison(collegeId)) showToast('Added to Compare');
    else reportFull({ label: 'Open', onPress: open });
  }

  return isAdded
    ? { title: 'Open Compare', onPress: open }
    : { title: 'Add to Compare', onPress: add };
}
