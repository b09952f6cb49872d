import { useState } from 'react';
import { StyleSheet } from 'react-native';
import ScoreSheet from '@/components/rank/ScoreSheet';
import FitScoreBadge from '@/components/shared/score/FitScoreBadge';
import Text from '@/components/ui/content/Text';
import Tappable from '@/components/ui/controls/Tappable';
import { SPACE } from '@/constants/Layout';
import { standingText } from '@/core/ranking/wording';
import { useFitScore } from '@/hooks/records/useRanking';
import { useHasOpened } from '@/hooks/screen/useHasOpened';
import { useHasLargeText } from '@/hooks/screen/useTextScale';

/** The Fit Score with its place in the ranking. It opens the reasons. */
export default function ProfileScore({ collegeId }) {
  const standing = standingText(useFitScore(collegeId));
  const hasLargeText = useHasLargeText();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Tappable
        accessibilityHint="Explains the score"
        onPress={() => setIsOpen(true)}
        style={[styles.score, hasLargeText && styles.inLine]}
      >
        <Text variant="labelSmall" tone="muted" aria-hidden>
          Fit Score
        </Text>
        <FitScoreBadge collegeId={collegeId} variant="titleLarge" />
        {standing && (
          <Text variant="labelSmall" tone="primary">
            {standing}
          </Text>
        )}
      </Tappable>
      {useHasOpened(isOpen) && (
        <ScoreSheet
          collegeId={collegeId}
          visible={isOpen}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  score: { alignItems: 'center' },
  inLine: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACE.gap,
  },
});
