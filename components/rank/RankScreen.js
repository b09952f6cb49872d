import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCanEdit } from '@/hooks/useUser';
import RankingList from './RankingList';
import WeightsDock from './weights/WeightsDock';
import WeightsView from './weights/WeightsView';

export default function RankScreen() {
  const canEdit = useCanEdit();
  // Null, or how the weights were opened: at the 'sliders' or at 'priorities'.
  const [opening, setOpening] = useState(null);

  if (opening) {
    return (
      <WeightsView
        startsWithPriorities={opening === 'priorities'}
        onDone={() => setOpening(null)}
      />
    );
  }
  return (
    <View style={styles.screen}>
      <RankingList
        onSetWeights={canEdit ? () => setOpening('sliders') : null}
      />
      {canEdit && (
        <WeightsDock
          onOpen={() => setOpening('sliders')}
          onPickPriorities={() => setOpening('priorities')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
