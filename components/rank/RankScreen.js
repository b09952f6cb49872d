import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import RankingList from './RankingList';
import WeightsDock from './weights/WeightsDock';
import WeightsView from './weights/WeightsView';

const showWeights = (weights) => router.setParams({ weights });

/** The ranking; or with `?weights=sliders` or `?weights=priorities`, the weights. */
export default function RankScreen() {
  const { weights } = useLocalSearchParams();
  const isFocused = useIsFocused();
  const [hasClosedWeights, setHasClosedWeights] = useState(false);

  function closeWeights() {
    setHasClosedWeights(true);
    showWeights(undefined);
  }

  if (weights) {
    return (
      <WeightsView
        isPicking={weights === 'priorities'}
        isInFront={isFocused}
        onPickingChange={(isPicking) =>
          showWeights(isPicking ? 'priorities' : 'sliders')
        }
        onDone={closeWeights}
      />
    );
  }
  return (
    <View style={styles.screen}>
      <RankingList onSetWeights={() => showWeights('sliders')} />
      <WeightsDock
        takesFocus={hasClosedWeights}
        onOpen={() => showWeights('sliders')}
        onPickPriorities={() => showWeights('priorities')}
      />
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
