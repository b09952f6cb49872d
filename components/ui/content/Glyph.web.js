import CODES from '@react-native-vector-icons/material-icons/glyphmaps/MaterialIcons.json';
import { StyleSheet, Text } from 'react-native';
import { ICON_FONT } from './iconFont.web';

export default function Glyph({ name, size, color, style, ...props }) {
  return (
    <Text style={[styles.glyph, { fontSize: size, color }, style]} {...props}>
      {String.fromCodePoint(CODES[name])}
    </Text>
  );
}

const styles = StyleSheet.create({
  glyph: { fontFamily: ICON_FONT, userSelect: 'none' },
});
