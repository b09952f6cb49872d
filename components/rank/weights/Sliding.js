import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';

/** A View that slides to `top`, or jumps where the system asks for less motion. */
export default function Sliding({ top, duration, style, ...props }) {
  const slide = useAnimatedStyle(
    () => ({ transform: [{ translateY: withTiming(top, { duration }) }] }),
    [top, duration]
  );
  return <Animated.View style={[style, slide]} {...props} />;
}
