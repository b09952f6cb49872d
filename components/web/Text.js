import { StyleSheet, Text } from 'react-native-web';
import { bareWherePossible } from './bareWherePossible';

const { words$raw } = StyleSheet.create({
  words$raw: {
    position: 'relative',
    boxSizing: 'border-box',
    margin: 0,
    textAlign: 'start',
    unicodeBidi: 'plaintext',
    whiteSpace: 'pre-wrap',
    wordWrap: 'break-word',
  },
});

export default bareWherePossible(Text, 'span', words$raw);
