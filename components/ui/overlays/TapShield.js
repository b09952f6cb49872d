import { StyleSheet, View } from 'react-native';
import { useTapShield } from '@/stores/ui/tapShield';

/** Takes the second half of a double tap that closed a sheet or opened a profile. */
export default function TapShield() {
  const { isUp } = useTapShield();
  return isUp && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
