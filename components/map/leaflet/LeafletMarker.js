import L from 'leaflet';
import { useEffect, useEffectEvent, useState } from 'react';
import { createPortal } from 'react-dom';
import { TARGET } from '@/constants/Layout';
import { anchorOf, isOwnPin } from '../markLayout';
import { latLngOf } from './createMap';

/** Puts its children on the map at a mark. With `onPress` it is a button. */
export default function LeafletMarker({
  map,
  mark,
  isSelected = false,
  onPress,
  children,
}) {
  const [content] = useState(() => document.createElement('div'));
  const [marker] = useState(() => L.marker(latLngOf(mark)));
  const press = useEffectEvent(() => onPress(mark));
  const { lat, lon, label } = mark;
  const { x, y } = anchorOf(mark);
  const isOwn = isOwnPin(mark);
  const isButton = Boolean(onPress);

  useEffect(() => {
    function pressOnKey({ originalEvent: event }) {
      if (event.key !== 'Enter' && event.key !== ' ') return;
      event.preventDefault();
      press();
    }
    L.setOptions(marker, {
      icon: L.divIcon({
        html: content,
        className: '',
        iconSize: [TARGET, TARGET],
        iconAnchor: [x, y],
      }),
      pane: isOwn ? 'markerPane' : 'others',
      interactive: isButton,
      keyboard: isButton,
    });
    marker.setLatLng(latLngOf({ lat, lon })).addTo(map);
    marker.on({ click: () => press(), keydown: pressOnKey });

    const element = marker.getElement();
    element.setAttribute('role', isButton ? 'button' : 'img');
    element.setAttribute('aria-label', label);
    element.dataset.testid = isOwn ? 'own-pin' : 'map-mark';
    return () => {
      // An opened cluster goes, and the keyboard stays on the map.
      if (element === document.activeElement) map.getContainer().focus();
      marker.off('click keydown').remove();
    };
  }, [map, marker, content, lat, lon, x, y, label, isOwn, isButton]);

  useEffect(() => {
    marker.setZIndexOffset(isSelected ? 1000 : 0);
  }, [marker, isSelected]);

  return createPortal(children, content);
}
