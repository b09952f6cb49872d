import { StyleSheet, View } from 'react-native';
import Text from '@/components/ui/content/Text';
import { SPACE } from '@/constants/Layout';
import { useCollegeName } from '@/hooks/colleges/useCollegeName';
import { useHasLargeText } from '@/hooks/screen/useTextScale';

export default function VisitHeading({ visit, when, action }) {
  const name = useCollegeName(visit.collegeId);
  const variant = useHasLargeText() ? 'titleMedium' : 'headlineSmall';
  return (
    <View style={styles.heading}>
      <Text variant={variant} heading={2}>
        {name}
      </Text>
      <View style={styles.line}>
        <Text tone="muted" style={styles.when}>
          {when}
        </Text>
        {action}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACE.tight },
  line: { flexDirection: 'row', alignItems: 'center' },
  when: { flexShrink: 1 },
});
