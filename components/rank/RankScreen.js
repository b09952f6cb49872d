import { router, usePathname } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import RankingList from './RankingList';
import WeightsDock from './weights/WeightsDock';

const WEIGHTS_PATH = '/rank/weights';

export default function RankScreen() {
  const isUnderWeights = usePathname() === WEIGHTS_PATH;
  const [hasOpenedWeights, setHasOpenedWeights] = useState(false);

  function openWeights(params) {
    setHasOpenedWeights(true);
    router.navigate({ pathname: WEIGHTS_PATH, params });
  }

  // Out of sight, the list would be drawn again at every change of a weight.
  if (isUnderWeights) return null;
  return (
    <View style={styles.screen}>
      <RankingList onSetWeights={openWeights} />
      <WeightsDock
        takesFocus={hasOpenedWeights}
        onOpen={openWeights}
        onPickPriorities={() => openWeights({ pick: 'priorities' })}
      />
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
