import { StyleSheet, View } from 'react-native';
import UsesLeft from '@/components/shared/premium/UsesLeft';
import Text from '@/components/ui/content/Text';
import Button from '@/components/ui/controls/Button';
import { SPACE } from '@/constants/Layout';
import { canRun, FEWEST_COMPARED } from '@/core/compare/slots';
import { runComparison } from '@/stores/actions/comparison';

export default function RunButton({ comparison, isLoading }) {
  const hasEnough = canRun(comparison);
  return (
    <View style={styles.run}>
      <Button
        icon="compare-arrows"
        disabled={!hasEnough || isLoading}
        onPress={runComparison}
      >
        Compare
      </Button>
      {hasEnough ? (
        <UsesLeft limit="comparison" style={styles.note} />
      ) : (
        <Text variant="bodySmall" tone="muted" style={styles.note}>
          Add at least {FEWEST_COMPARED} colleges.
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  run: { gap: SPACE.gap },
  note: { textAlign: 'center' },
});
