import { StyleSheet, View } from 'react-native';
import Button from '@/components/ui/Button';
import Notice from '@/components/ui/Notice';
import { openLiveVisit } from '@/components/visits/openVisit';
import { SPACE } from '@/constants/Layout';
import { promptText } from '@/core/nearby';
import { dismissPrompt, useNearby } from '@/stores/nearby';

/** The nearby prompt as it shows inside the app. */
export default function NearbyPrompt({ style }) {
  const campus = useNearby((state) => state.campus);
  if (!campus) return null;

  return (
    <View style={style}>
      <Notice icon="near-me">{promptText(campus)}</Notice>
      <View style={styles.answers}>
        <Button mode="text" compact onPress={dismissPrompt}>
          Not now
        </Button>
        <Button compact onPress={() => openLiveVisit(campus.id)}>
          Start visit
        </Button>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  answers: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: SPACE.gap,
    paddingTop: SPACE.tight,
  },
});
