import address from '@react-native-vector-icons/material-icons/fonts/MaterialIcons.ttf';

export const ICON_FONT = 'MaterialIcons';

/** Call it early: the icon library would ask only once icons had been drawn blank. */
export function loadIconFont() {
  const font = new FontFace(ICON_FONT, `url("${address}")`, {
    display: 'block',
  });
  document.fonts.add(font);
  font.load().catch(console.warn);
}
