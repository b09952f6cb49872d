import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Text from '@/components/ui/content/Text';
import { SPACE } from '@/constants/Layout';

export default function LoadingState({ label = 'Loading…' }) {
  const { colors } = useTheme();
  return (
    <View role="status" aria-busy style={styles.loading}>
      <ActivityIndicator size="large" color={colors.primary} aria-hidden />
      <Text tone="muted">{label}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  loading: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.wide,
    padding: SPACE.section,
  },
});
