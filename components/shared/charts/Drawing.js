import { View } from 'react-native';
import Svg from 'react-native-svg';

/**
 * The canvas of a chart, as wide as its parent. Screen readers skip it: what it
 * draws is always written beside it, in text that grows with the user's setting.
 */
export default function Drawing({
  height,
  aspectRatio,
  viewBox,
  style,
  children,
}) {
  return (
    <View aria-hidden style={[{ height, aspectRatio }, style]}>
      <Svg width="100%" height="100%" viewBox={viewBox}>
        {children}
      </Svg>
    </View>
  );
}
