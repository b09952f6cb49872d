import { StyleSheet, Text } from 'react-native';
import { unstable_createElement as createElement } from 'react-native-web';

const isAttribute = (prop) => /^(aria-|role$|style$|children$)/.test(prop);

/**
 * react-native-web's Text sets up touch, layout and ref handling each time, which
 * is most of its cost. Words that use none of them are drawn as a bare element.
 */
export default function PlainText(props) {
  if (!Object.keys(props).every(isAttribute)) return <Text {...props} />;
  return createElement('span', { ...props, style: [styles.text, props.style] });
}

const styles = StyleSheet.create({
  text: {
    position: 'relative',
    unicodeBidi: 'plaintext',
    boxSizing: 'border-box',
    margin: 0,
    textAlign: 'start',
    whiteSpace: 'pre-wrap',
    wordWrap: 'break-word',
  },
});
