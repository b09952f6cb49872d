import { openTab } from '@/components/navigation/openTab';
import Button from '@/components/ui/Button';
import { useComparison } from '@/hooks/useComparison';
import { useCanEdit } from '@/hooks/useUser';
import { addToComparison, reportFull } from '@/stores/comparison';
import { showToast } from '@/stores/messages';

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
