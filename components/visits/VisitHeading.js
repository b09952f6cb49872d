import { StyleSheet, View } from 'react-native';
import Text from '@/components/ui/Text';
import { SPACE } from '@/constants/Layout';
import { useCollegeName } from '@/hooks/useCollegeName';
import { useHasLargeText } from '@/hooks/useTextScale';

export default function VisitHeading({ visit, when }) {
  const name = useCollegeName(visit.collegeId);
  const variant = useHasLargeText() ? 'titleMedium' : 'headlineSmall';
  return (
    <View style={styles.heading}>
      <Text variant={variant} heading={2}>
        {name}
      </Text>
      <Text tone="muted">{when}</Text>
    </View>
  );
}

const styles = StyleSheet.create({ heading: { gap: SPACE.tight } });
