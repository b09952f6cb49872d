import { useIsFocused } from 'expo-router';
import {
  createContext,
  use,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
} from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import ClusteredMapView from 'react-native-map-clustering';
import { useTheme } from 'react-native-paper';
import { clearOfPins, spreadPins } from '@/core/map/crowding';
import { regionOf } from '@/core/map/frame';
import { CLUSTERING, markOfSpots, spotsIn } from '@/core/map/marks';
import NativeMarker from './NativeMarker';

const ROOM_FOR_PINS = 1.5;

const regionFor = ({ bounds, isSnug }) =>
  regionOf(bounds, isSnug ? 1 : ROOM_FOR_PINS);

// The clustering library rebuilds its index whenever its children change. They
// stay the same, and learn of filters, saves and the selection through this.
const Scene = createContext(null);

function SceneMarker({ mark }) {
  const { selectedId, onPressMark } = use(Scene);
  return (
    <NativeMarker
      mark={mark}
      isSelected={mark.id === selectedId}
      onPress={onPressMark}
    />
  );
}

/** A spot or a cluster. The library reads `coordinate` from its props. */
function OtherColleges({ index, ...properties }) {
  const { ownIds, showsOthers, pins, scale } = use(Scene);
  const mark =
    showsOthers && markOfSpots(spotsIn(index?.current, { properties }), ownIds);
  return mark ? <SceneMarker mark={clearOfPins(mark, pins, scale)} /> : null;
}

function OwnPins() {
  return use(Scene).pins.map((pin) => <SceneMarker key={pin.id} mark={pin} />);
}

const markersFor = (spots) => [
  <OwnPins key="own" />,
  ...spots.map((spot) => (
    <OtherColleges
      key={spot.id}
      spot={spot}
      coordinate={{ latitude: spot.lat, longitude: spot.lon }}
    />
  )),
];

/**
 * Apple's or Google's map, which starts on the view `opening`, a `{bounds, isSnug}`.
 * `ref` gets `frame(view)`, `zoomInto(bounds)`, which always comes closer, and
 * `center({lat, lon})`. `scene` is `{pins, ownIds, showsOthers, selectedId,
 * onPressMark}`. `onSteer` is told when the user takes hold of the map.
 */
export default function MapCanvas({
  ref,
  opening,
  spots,
  scene,
  user,
  onPressMap,
  onSteer,
}) {
  const { dark } = useTheme();
  // A tab that isn't showing stays mounted, and its map would go on reading the location.
  const isShowing = useIsFocused();
  const map = useRef(null);
  const [index] = useState(() => ({ current: null }));
  const [initialRegion] = useState(() => regionFor(opening));
  const [region, setRegion] = useState(initialRegion);
  const markers = useMemo(() => markersFor(spots), [spots]);
  // Across the date line a map reports its width less 360.
  const degreesWide = (region.longitudeDelta + 360) % 360;
  const scale = degreesWide / useWindowDimensions().width;

  useImperativeHandle(ref, () => ({
    frame: (view) => map.current.animateToRegion(regionFor(view)),
    zoomInto(bounds) {
      const fitting = regionOf(bounds, ROOM_FOR_PINS);
      map.current.animateToRegion({
        ...fitting,
        latitudeDelta: Math.min(
          fitting.latitudeDelta,
          region.latitudeDelta / 2
        ),
        longitudeDelta: Math.min(fitting.longitudeDelta, degreesWide / 2),
      });
    },
    center: ({ lat, lon }) =>
      map.current.animateCamera({ center: { latitude: lat, longitude: lon } }),
  }));

  return (
    <Scene value={{ ...scene, scale, pins: spreadPins(scene.pins, scale) }}>
      <ClusteredMapView
        {...CLUSTERING}
        ref={map}
        superClusterRef={index}
        renderCluster={({ id }) => (
          <OtherColleges key={id} index={index} cluster_id={id} />
        )}
        spiralEnabled={false}
        animationEnabled={false}
        initialRegion={initialRegion}
        onRegionChangeComplete={(next) => setRegion(next)}
        userInterfaceStyle={dark ? 'dark' : 'light'}
        showsUserLocation={isShowing && user !== null}
        showsMyLocationButton={false}
        moveOnMarkerPress={false}
        toolbarEnabled={false}
        rotateEnabled={false}
        pitchEnabled={false}
        // Only Google's map says whether a move was the user's.
        onTouchStart={onSteer}
        onPress={({ nativeEvent }) =>
          nativeEvent.action !== 'marker-press' && onPressMap()
        }
        style={StyleSheet.absoluteFill}
      >
        {markers}
      </ClusteredMapView>
    </Scene>
  );
}
