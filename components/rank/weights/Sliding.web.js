import { View } from 'react-native';
import { useReducedMotion } from '@/lib/device/screen/reducedMotion';

export default function Sliding({ top, duration, style, ...props }) {
  const slide = {
    transform: [{ translateY: top }],
    transitionProperty: 'transform',
    transitionDuration: `${useReducedMotion() ? 0 : duration}ms`,
  };
  return <View style={[style, slide]} {...props} />;
}
