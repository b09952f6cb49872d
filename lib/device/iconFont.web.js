// Left to itself, the library asks for its font only once an icon has been
// drawn blank, and then draws every icon again.
import address from '@react-native-vector-icons/material-icons/fonts/MaterialIcons.ttf';

export { MaterialIcons } from '@react-native-vector-icons/material-icons/static';

const font = new FontFace('MaterialIcons-Regular', `url("${address}")`, {
  display: 'block',
});
document.fonts.add(font);
font.load().catch(console.warn);
