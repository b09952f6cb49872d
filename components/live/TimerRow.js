import { StyleSheet, View } from 'react-native';
import VisitTimer from '@/components/shared/visit/VisitTimer';
import Icon from '@/components/ui/content/Icon';
import Text from '@/components/ui/content/Text';
import Button from '@/components/ui/controls/Button';
import { SPACE } from '@/constants/Layout';
import { useHasLargeText } from '@/hooks/screen/useTextScale';

/** The running timer and, with `onEnd`, the way to stop it. */
export default function TimerRow({ visit, onEnd }) {
  const isLarge = useHasLargeText();
  return (
    <View style={styles.row}>
      <View style={styles.timer}>
        <Icon name="sensors" size={22} tone="primary" />
        {/* A parent who restarts with no signal has no start time. */}
        {visit.startedAt && (
          <VisitTimer
            startedAt={visit.startedAt}
            variant={isLarge ? 'titleMedium' : 'headlineSmall'}
          />
        )}
      </View>
      {onEnd ? (
        <Button mode="outlined" compact aria-label="End visit" onPress={onEnd}>
          {isLarge ? 'End' : 'End visit'}
        </Button>
      ) : (
        <Text variant="labelMedium" tone="primary">
          {visit.startedAt ? 'Live' : 'Reconnecting…'}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.gap,
    paddingBottom: SPACE.gap,
  },
  timer: { flexDirection: 'row', alignItems: 'center', gap: SPACE.gap },
});
