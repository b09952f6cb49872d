import { useState } from 'react';
import { View } from 'react-native';
import { openTab } from '@/components/frame/openTab';
import Row from '@/components/ui/controls/Row';
import Sheet from '@/components/ui/overlays/Sheet';
import { FEWEST_COMPARED, MOST_COMPARED } from '@/core/compare/slots';
import { parentsWithWeights } from '@/core/ranking/parentWeights';
import { useCanEdit } from '@/hooks/account/useUser';
import { useChosenLink } from '@/hooks/family/useLinks';
import { compareThese } from '@/stores/actions/comparison';
import { useRecords } from '@/stores/records';
import FitAndPriceSheet from '../decide/FitAndPriceSheet';
import TwoOrdersSheet from '../family/TwoOrdersSheet';

const PRICES = 'prices';
const COUNTS = { 2: 'two', 3: 'three', 4: 'four' };

/** The ways to choose among the `scored` rows, of which there are two or more. */
export default function DecideSheet({
  scored,
  visible,
  onClose,
  onHeadToHead,
}) {
  const canEdit = useCanEdit();
  const link = useChosenLink();
  const parents = parentsWithWeights(
    useRecords(({ records }) => records.parentWeight)
  );
  // The link whose two orders are open, or PRICES.
  const [opened, setOpened] = useState(null);
  const closeTool = () => setOpened(null);
  const people = link
    ? [{ linkId: link.id, name: link.studentName }]
    : parents.map(({ linkId, parentName }) => ({ linkId, name: parentName }));
  const topIds = scored
    .slice(0, MOST_COMPARED)
    .map(({ college }) => college.collegeId);

  const ways = [
    {
      icon: 'scatter-plot',
      title: 'Fit and price',
      detail: 'What paying more would buy',
      open: () => setOpened(PRICES),
    },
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
    ...people.map(({ linkId, name }) => ({
      icon: 'family-restroom',
      title: `You and ${name}`,
      detail: link
        ? 'Your own weights, and the two orders side by side'
        : 'Their weights over your stars, beside your order',
      open: () => setOpened(linkId),
    })),
  ];

  return (
    <>
      <Sheet visible={visible} title="Decide" onClose={onClose}>
        <View>
          {ways.map(({ open, ...way }, index) => (
            <Row
              key={index}
              {...way}
              onPress={() => {
                onClose();
                open();
              }}
            />
          ))}
        </View>
      </Sheet>
      <FitAndPriceSheet visible={opened === PRICES} onClose={closeTool} />
      <TwoOrdersSheet
        parent={parents.find(({ linkId }) => linkId === opened)}
        visible={people.some(({ linkId }) => linkId === opened)}
        onClose={closeTool}
      />
    </>
  );
}
