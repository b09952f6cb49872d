import { StyleSheet, View } from 'react-native';
import { openLiveVisit } from '@/components/shared/visit/openVisit';
import Text from '@/components/ui/content/Text';
import Button from '@/components/ui/controls/Button';
import Card from '@/components/ui/layout/Card';
import { SPACE } from '@/constants/Layout';
import { promptText } from '@/core/nearby';
import { dismissPrompt, useNearby } from '@/stores/presence/nearby';

/** The nearby prompt as it shows inside the app. */
export default function NearbyPrompt({ style }) {
  const campus = useNearby((state) => state.campus);
  if (!campus) return null;

  return (
    <Card style={[styles.card, style]}>
      <Text variant="labelMedium" role="status" aria-live="polite">
        {promptText(campus)}
      </Text>
      <View style={styles.answers}>
        <Button mode="text" compact onPress={dismissPrompt}>
          Not now
        </Button>
        <Button compact onPress={() => openLiveVisit(campus.id)}>
          Start visit
        </Button>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.tight, padding: SPACE.wide },
  answers: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: SPACE.gap,
  },
});
