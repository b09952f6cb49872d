import { firmnessText } from '@/core/ranking/firstPlaceWording';
import { judgeFirstPlace } from '@/core/ranking/insights';
import Band from './Band';

const VERDICTS = {
  safe: { icon: 'verified', title: 'First place is safe' },
  close: { icon: 'balance', title: 'First place is close' },
  tied: { icon: 'balance', title: 'First place is tied' },
  unsettled: {
    icon: 'hourglass-top',
    title: 'First place is too early to call',
  },
};

/** How firmly the first is first. It opens the head to head that it speaks of. */
export default function FirstPlace({ rows, weights, onOpen }) {
  const first = judgeFirstPlace(rows, weights);
  if (!first) return null;
  const pair = [first.leader, first.rival];
  return (
    <Band
      {...VERDICTS[first.verdict]}
      accessibilityHint="Opens the head to head"
      onPress={() => onOpen(pair.map(({ college }) => college.collegeId))}
    >
      {firmnessText(first)}
    </Band>
  );
}
