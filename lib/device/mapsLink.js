import { Platform } from 'react-native';

const SEARCH_BY_SYSTEM = {
  ios: 'https://maps.apple.com/?q=',
  android: 'geo:0,0?q=',
};

/** Where a link leads. One with a `place` opens a phone's own maps app. */
export function targetOf({ url, place }) {
  const search = place && SEARCH_BY_SYSTEM[Platform.OS];
  return search ? search + encodeURIComponent(place) : url;
}
