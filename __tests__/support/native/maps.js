// Stands in for react-native-maps: plain views that keep their props.
import { useImperativeHandle } from 'react';
import { View } from 'react-native';

export const camera = { animateToRegion: jest.fn(), animateCamera: jest.fn() };

export const Marker = (props) => <View accessible testID="marker" {...props} />;

export default function MapView({ ref, ...props }) {
  useImperativeHandle(ref, () => camera);
  return <View testID="map" {...props} />;
}
