import 'leaflet/dist/leaflet.css';
import './focusRing.css';
import {
  useDeferredValue,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Supercluster from 'supercluster';
import { SPACE, TARGET } from '@/constants/Layout';
import { clearOfPins, spreadPins } from '@/core/map/crowding';
import { CLUSTERING, featureOf, markOfSpots, spotsIn } from '@/core/map/marks';
import { useMotion } from '@/stores/ui/motion';
import MapButton from '../MapButton';
import Mark from '../Mark';
import { NO_SPOTS } from '../useSpots';
import {
  createMap,
  latLngBoundsOf,
  latLngOf,
  frame,
  viewOf,
} from './createMap';
import LeafletMarker from './LeafletMarker';
import PlaceName from './PlaceName';
import UserDot from './UserDot';

// Closer than this no border is in view, so names say where you are.
const NAMED_FROM_ZOOM = 6;

function marksInView(index, { box, zoom, scale }, scene) {
  const pins = spreadPins(scene.pins, scale);
  if (!scene.showsOthers) return pins;
  const others = index
    .getClusters(box, zoom)
    .map((feature) => markOfSpots(spotsIn(index, feature), scene.ownIds))
    .filter(Boolean)
    .map((mark) => clearOfPins(mark, pins, scale));
  return [...pins, ...others];
}

function zoomInto(map, bounds, motion) {
  const target = latLngBoundsOf(bounds);
  const fitting = map.getBoundsZoom(target, false, [2 * TARGET, 2 * TARGET]);
  const zoom = Math.max(fitting, map.getZoom() + 1);
  map.setView(target.getCenter(), zoom, motion);
}

/** The browser's map. It takes what the phone's MapCanvas does. */
export default function LeafletMap({
  ref,
  opening,
  spots,
  scene,
  user,
  onPressMap,
  onSteer,
}) {
  const { colors } = useTheme();
  const { isStill } = useMotion();
  const element = useRef(null);
  const [drawn, setDrawn] = useState(null);
  const [view, setView] = useState(null);
  const pressMap = useEffectEvent(() => onPressMap());
  const create = useEffectEvent(() =>
    createMap(element.current, { isStill, opening })
  );
  // This file can arrive after the spots, and the index must still come second.
  const indexed = useDeferredValue(drawn ? spots : NO_SPOTS);
  const index = useMemo(
    () => new Supercluster(CLUSTERING).load(indexed.map(featureOf)),
    [indexed]
  );

  useEffect(() => {
    const created = create();
    const look = () => setView(viewOf(created.map));
    created.map.on({ moveend: look, click: () => pressMap() }).whenReady(() => {
      setDrawn(created);
      look();
    });
    return created.remove;
  }, [isStill]);

  useEffect(() => {
    drawn?.paint(colors);
  }, [drawn, colors]);

  const map = drawn?.map;
  const motion = isStill ? { animate: false } : {};
  useImperativeHandle(ref, () => ({
    frame: (wanted) => map && frame(map, wanted, motion),
    zoomInto: (bounds) => zoomInto(map, bounds, motion),
    center: (place) => map?.panTo(latLngOf(place), motion),
  }));

  function zoomBy(levels) {
    onSteer();
    map.setZoom(map.getZoom() + levels, motion);
  }

  const { selectedId, onPressMark } = scene;

  return (
    <>
      <div
        ref={element}
        role="group"
        aria-label="Map of colleges. Arrow keys move it, and plus and minus zoom."
        // Leaflet stops these from bubbling.
        onPointerDownCapture={onSteer}
        onWheelCapture={onSteer}
        onKeyDownCapture={({ key }) => key !== 'Tab' && onSteer()}
        style={{
          ...CANVAS,
          background: colors.surfaceVariant,
          color: colors.primary,
        }}
      />
      {map &&
        marksInView(index, view, scene).map((mark) => (
          <LeafletMarker
            key={mark.id}
            map={map}
            mark={mark}
            isSelected={mark.id === selectedId}
            onPress={onPressMark}
          >
            <Mark mark={mark} isSelected={mark.id === selectedId} />
            {view.zoom >= NAMED_FROM_ZOOM && <PlaceName mark={mark} />}
          </LeafletMarker>
        ))}
      {map && user && <UserDot map={map} position={user} />}
      <View style={styles.zoom}>
        <MapButton icon="add" label="Zoom in" onPress={() => zoomBy(1)} />
        <MapButton icon="remove" label="Zoom out" onPress={() => zoomBy(-1)} />
      </View>
    </>
  );
}

// Its own stacking context keeps Leaflet's layers under the buttons and the card.
const CANVAS = { position: 'absolute', inset: 0, zIndex: 0 };

const styles = StyleSheet.create({
  zoom: {
    position: 'absolute',
    top: SPACE.gap,
    left: SPACE.gap,
    flexDirection: 'row',
    gap: SPACE.gap,
  },
});
