import { StyleSheet, View } from 'react-native';
import Icon from '@/components/ui/content/Icon';
import { TARGET } from '@/constants/Layout';
import LeafletMarker from './LeafletMarker';

/** Crosshairs, so that it can't be taken for a college's dot. */
export default function UserDot({ map, position }) {
  const mark = { ...position, kind: 'user', label: 'Your location' };
  return (
    <LeafletMarker map={map} mark={mark}>
      <View style={styles.dot}>
        <Icon name="my-location" size={24} tone="onSurface" />
      </View>
    </LeafletMarker>
  );
}

const styles = StyleSheet.create({
  dot: { height: TARGET, alignItems: 'center', justifyContent: 'center' },
});
