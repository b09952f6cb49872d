import { useState } from 'react';
import { StyleSheet } from 'react-native';
import FitScoreBadge from '@/components/rank/FitScoreBadge';
import ScoreSheet from '@/components/rank/ScoreSheet';
import Tappable from '@/components/ui/Tappable';
import Text from '@/components/ui/Text';
import { useFitScore } from '@/hooks/useRanking';

/** The Fit Score with its place in the ranking. It opens the reasons. */
export default function ProfileScore({ collegeId }) {
  const { place, tied, scoredCount } = useFitScore(collegeId);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Tappable
        accessibilityHint="Explains the score"
        onPress={() => setIsOpen(true)}
        style={styles.score}
      >
        <FitScoreBadge collegeId={collegeId} variant="titleLarge" />
        <Text variant="labelSmall" tone="muted" aria-hidden>
          Fit Score
        </Text>
        {place !== null && (
          <Text variant="labelSmall" tone="primary">
            {tied ? 'Tied ' : ''}#{place} of {scoredCount}
          </Text>
        )}
      </Tappable>
      <ScoreSheet
        collegeId={isOpen ? collegeId : null}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({ score: { alignItems: 'center', gap: 2 } });
