import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/Layout';
import { boundsOf, viewOfPins } from '@/core/map/frame';
import { isFiltering, matchText, NO_FILTER } from '@/core/map/ownColleges';
import FilterResult from './FilterResult';
import MapButton from './MapButton';
import MapCanvas from './MapCanvas';
import MapFilters from './MapFilters';
import MapLegend from './MapLegend';
import PreviewCard from './PreviewCard';
import { useCollegeMap } from './useCollegeMap';
import { useOpeningView } from './useOpeningView';
import { useSpots } from './useSpots';
import { useUserPosition } from './useUserPosition';

// The least that is framed, in degrees: for the user, and for a cluster.
const TOWN = 0.3;
const BLOCK = 0.002;

export default function CollegeMap() {
  const { ownById, filter, setFilter, isFiltered, matching, pins, pinsFor } =
    useCollegeMap();
  const spots = useSpots();
  const { position, locate } = useUserPosition();
  const canvas = useRef(null);
  const [selected, setSelected] = useState(null);
  const { opening, steer } = useOpeningView(canvas, pinsFor(NO_FILTER));

  function changeFilter(next) {
    setFilter(next);
    const found = isFiltering(next) ? pinsFor(next) : [];
    if (found.length > 0) steer()?.frame(viewOfPins(found));
  }

  function pressMark(mark) {
    if (mark.spots.length > 1) {
      setSelected(null);
      steer().zoomInto(boundsOf(mark.spots, BLOCK));
    } else {
      setSelected(mark);
      steer().center(mark);
    }
  }

  async function showUser() {
    const found = await locate();
    if (found) steer()?.frame({ bounds: boundsOf([found], TOWN) });
  }

  const isShown = ({ id }) => !isFiltered || pins.some((pin) => pin.id === id);
  const atSelection =
    selected?.kind === 'cluster' ? selected.spots[0] : selected;
  const previewed = atSelection?.colleges.filter(isShown) ?? [];

  return (
    <>
      <MapFilters filter={filter} onChange={changeFilter} />
      <View style={styles.map}>
        <MapCanvas
          ref={canvas}
          opening={opening}
          spots={spots}
          scene={{
            pins,
            ownIds: ownById,
            showsOthers: !isFiltered,
            selectedId: selected?.id,
            onPressMark: pressMark,
          }}
          user={position}
          onPressMap={() => setSelected(null)}
          onSteer={steer}
        />
        <View style={styles.buttons}>
          <MapButton
            icon="zoom-out-map"
            label="Zoom out to the country"
            onPress={() => steer()?.frame(viewOfPins([]))}
          />
          <MapButton
            icon="near-me"
            label="Show my location"
            onPress={showUser}
          />
        </View>
        {isFiltered && (
          <FilterResult
            text={matchText(matching.length, pins.length)}
            onClear={() => setFilter(NO_FILTER)}
          />
        )}
        {previewed.length > 0 && (
          <PreviewCard
            key={selected.id}
            colleges={previewed}
            ownById={ownById}
            onClose={() => setSelected(null)}
          />
        )}
      </View>
      <MapLegend showsUser={position !== null} />
    </>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  buttons: {
    position: 'absolute',
    top: SPACE.gap,
    right: SPACE.gap,
    flexDirection: 'row',
    gap: SPACE.gap,
  },
});
