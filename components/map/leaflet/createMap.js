import L from 'leaflet';
import { feature } from 'topojson-client';
import atlas from 'us-atlas/states-10m.json';
import { TARGET } from '@/constants/Layout';
import { westward } from '@/core/map/frame';

// From Palau to the Virgin Islands, and from American Samoa to Alaska.
const WORLD = { south: -45, north: 80, west: -245, east: -45 };

const SNUG = [8, 8];
const ROOM_FOR_PINS = [TARGET, 2 * TARGET];

export const latLngOf = ({ lat, lon }) => L.latLng(lat, westward(lon));

export const latLngBoundsOf = ({ south, west, north, east }) =>
  L.latLngBounds([south, west], [north, east]);

export const frame = (map, { bounds, isSnug }, motion) =>
  map.fitBounds(latLngBoundsOf(bounds), {
    ...motion,
    padding: isSnug ? SNUG : ROOM_FOR_PINS,
  });

/** A map of the states' outlines in `element`. It asks no server for anything. */
export function createMap(element, { isStill, opening }) {
  const map = L.map(element, {
    attributionControl: false,
    zoomControl: false,
    zoomAnimation: !isStill,
    zoomSnap: 0,
    minZoom: 1,
    maxZoom: 16,
    maxBounds: latLngBoundsOf(WORLD),
    renderer: L.svg({ padding: 1 }),
  });
  frame(map, opening);
  // Later in the page than the student's own pins, so that Tab reaches those first.
  map.createPane('others').style.zIndex = 550;

  const states = L.geoJSON(feature(atlas, atlas.objects.states), {
    interactive: false,
    coordsToLatLng: ([lon, lat]) => latLngOf({ lat, lon }),
  }).addTo(map);

  // A covered screen has no size, and the map keeps its place until it is back.
  const resizing = new ResizeObserver(() => {
    if (element.clientHeight > 0) map.invalidateSize();
  });
  resizing.observe(element);

  return {
    map,
    paint: ({ surface, outline }) =>
      states.setStyle({
        fillColor: surface,
        fillOpacity: 1,
        color: outline,
        opacity: 0.6,
        weight: 1,
      }),
    remove() {
      resizing.disconnect();
      map.remove();
    },
  };
}

/** What is in view, and a little around it, as the cluster index is asked for it. */
export function viewOf(map) {
  const bounds = map.getBounds().pad(0.1);
  return {
    box: bounds.toBBoxString().split(',').map(Number),
    // Leaflet's tiles are half the size of the index's.
    zoom: map.getZoom() - 1,
    scale: 360 / map.options.crs.scale(map.getZoom()),
  };
}
