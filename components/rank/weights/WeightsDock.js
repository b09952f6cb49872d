import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Icon from '@/components/ui/content/Icon';
import Text from '@/components/ui/content/Text';
import Button from '@/components/ui/controls/Button';
import Tappable from '@/components/ui/controls/Tappable';
import Dock from '@/components/ui/layout/Dock';
import { SPACE } from '@/constants/Layout';
import { weightsText } from '@/core/ranking/wording';
import { useRanking } from '@/hooks/records/useRanking';
import { useRecordsOf } from '@/hooks/records/useRecordsOf';
import { useHasLargeText } from '@/hooks/screen/useTextScale';
import { panelLook, takeFocus } from './panel';

/** The weights, folded down to one line. A first-time student is offered a quicker start. */
export default function WeightsDock({ takesFocus, onOpen, onPickPriorities }) {
  const { colors } = useTheme();
  const { counted } = useRanking();
  const hasLargeText = useHasLargeText();
  const isUntouched = useRecordsOf('weight').length === 0;
  const summary = isUntouched
    ? 'Everything counts the same'
    : weightsText(counted, 2);

  return (
    <Dock style={[panelLook(colors), styles.dock]}>
      <Tappable
        ref={takesFocus ? takeFocus : undefined}
        aria-label="Weights"
        aria-expanded={false}
        onPress={onOpen}
        style={styles.opener}
      >
        <Icon name="tune" size={24} tone="primary" />
        <View style={styles.words}>
          <Text variant="titleSmall">Weights</Text>
          {!hasLargeText && (
            <Text variant="bodySmall" tone="muted">
              {summary || 'None set'}
            </Text>
          )}
        </View>
        <Icon name="expand-less" size={24} tone="primary" />
      </Tappable>
      {isUntouched && !hasLargeText && (
        <Button compact onPress={onPickPriorities}>
          Pick top 3
        </Button>
      )}
    </Dock>
  );
}

const styles = StyleSheet.create({
  dock: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.gap,
    paddingHorizontal: SPACE.gutter,
  },
  opener: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.wide,
    paddingVertical: 10,
  },
  words: { flex: 1 },
});
