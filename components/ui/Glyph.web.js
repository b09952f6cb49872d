import CODES from '@react-native-vector-icons/material-icons/glyphmaps/MaterialIcons.json';
import { StyleSheet } from 'react-native';
import { ICON_FONT } from './iconFont.web';
import PlainText from './PlainText';

export default function Glyph({ name, size, color, style, ...props }) {
  return (
    <PlainText
      style={[styles.glyph, { fontSize: size, color }, style]}
      {...props}
    >
      {String.fromCodePoint(CODES[name])}
    </PlainText>
  );
}

const styles = StyleSheet.create({
  glyph: { fontFamily: ICON_FONT, userSelect: 'none' },
});
