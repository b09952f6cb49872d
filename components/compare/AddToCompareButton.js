import { openTab } from '@/components/frame/openTab';
import Button from '@/components/ui/controls/Button';
import { useCanEdit } from '@/hooks/account/useUser';
import { addToComparison, reportFull } from '@/stores/actions/comparison';
import { showToast } from '@/stores/ui/messages';
import { useComparison } from './useComparison';

/** For a profile. Once the college is in a slot, it leads to Compare. */
export default function AddToCompareButton({ collegeId, ...look }) {
  const isAdded = useComparison().collegeIds.includes(collegeId);
  const path = useCanEdit() ? '/rank/compare' : '/compare';
  const open = () => openTab(path);

  function add() {
    if (addToComparison(collegeId)) showToast('Added to Compare');
    else reportFull({ label: 'Open', onPress: open });
  }

  return (
    <Button {...look} icon="compare-arrows" onPress={isAdded ? open : add}>
      {isAdded ? 'Open Compare' : 'Add to Compare'}
    </Button>
  );
}
