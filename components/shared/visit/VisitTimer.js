import { StyleSheet } from 'react-native';
import Text from '@/components/ui/content/Text';
import { lengthText, timerText } from '@/core/visits/times';
import { useNow } from '@/hooks/screen/useNow';

/** Worked out from `startedAt`, so it is right however long the app was closed. */
export default function VisitTimer({ startedAt, ...props }) {
  const elapsed = useNow(1000) - Date.parse(startedAt);
  return (
    <Text
      role="timer"
      aria-label={`Time on campus: ${lengthText(elapsed)}`}
      style={styles.timer}
      {...props}
    >
      {timerText(elapsed)}
    </Text>
  );
}

const styles = StyleSheet.create({
  timer: { fontVariant: ['tabular-nums'] },
});
