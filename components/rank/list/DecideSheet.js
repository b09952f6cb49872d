import { View } from 'react-native';
import { openTab } from '@/components/frame/openTab';
import Row from '@/components/ui/controls/Row';
import Sheet from '@/components/ui/overlays/Sheet';
import { FEWEST_COMPARED, MOST_COMPARED } from '@/core/compare/slots';
import { useCanEdit } from '@/hooks/account/useUser';
import { compareThese } from '@/stores/actions/comparison';

const COUNTS = { 2: 'two', 3: 'three', 4: 'four' };

/** The ways to choose among the `scored` rows, of which there are two or more. */
export default function DecideSheet({
  scored,
  visible,
  onClose,
  onHeadToHead,
}) {
  const canEdit = useCanEdit();
  const topIds = scored
    .slice(0, MOST_COMPARED)
    .map(({ college }) => college.collegeId);

  const ways = [
    {
      icon: 'compare-arrows',
      title: 'Head to head',
      detail: 'Two colleges, category by category',
      open: onHeadToHead,
    },
    {
      icon: 'table-chart',
      title: `Compare ${canEdit ? 'my' : 'the'} top ${COUNTS[Math.max(topIds.length, FEWEST_COMPARED)]}`,
      detail: 'Scores, notes and figures side by side',
      open: () =>
        compareThese(topIds) && openTab(canEdit ? '/rank/compare' : '/compare'),
    },
  ];

  return (
    <Sheet visible={visible} title="Decide" onClose={onClose}>
      <View>
        {ways.map(({ open, ...way }) => (
          <Row
            key={way.icon}
            {...way}
            onPress={() => {
              onClose();
              open();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
