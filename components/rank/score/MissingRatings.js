import { useState } from 'react';
import Text from '@/components/ui/content/Text';
import Button from '@/components/ui/controls/Button';
import Card from '@/components/ui/layout/Card';
import { scoreRange, unratedCategories } from '@/core/ranking/fitScore';
import { ratingGaps } from '@/core/ranking/gaps';
import { labelIn } from '@/core/ranking/wording';
import { listInWords } from '@/core/words';
import { useCanEdit } from '@/hooks/account/useUser';
import QuickRateSheet from '../QuickRateSheet';

/** For a partly rated college: what is missing, and where the score could still land. */
export default function MissingRatings({ row, counted }) {
  const canEdit = useCanEdit();
  const [gaps, setGaps] = useState(null);
  const missing = unratedCategories(row.college, counted);
  const open = ratingGaps([row.college], missing);
  const isOpen = (id) => open.some(({ category }) => category === id);
  const sentenceOn = (ids, ending) =>
    ids.length > 0 &&
    `${listInWords(ids.map((id) => labelIn(counted, id)))} ${ids.length === 1 ? 'is' : 'are'} left out${ending}.`;
  const sentences = [
    sentenceOn(missing.filter(isOpen), ' until rated'),
    sentenceOn(
      missing.filter((id) => !isOpen(id)),
      ', as not seen on the visit'
    ),
  ];
  const { low, high } = scoreRange(row, counted);

  return (
    <>
      {missing.length > 0 && (
        <Card>
          <Text variant="titleSmall">
            Could still land from {low} to {high}
          </Text>
          <Text variant="bodyMedium" tone="muted">
            {sentences.filter(Boolean).join(' ')}
          </Text>
          {canEdit && open.length > 0 && (
            <Button
              mode="outlined"
              compact
              icon="star-outline"
              onPress={() => setGaps(open)}
            >
              Rate what’s missing
            </Button>
          )}
        </Card>
      )}
      <QuickRateSheet gaps={gaps} onClose={() => setGaps(null)} />
    </>
  );
}
