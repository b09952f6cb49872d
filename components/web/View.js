import { StyleSheet, View } from 'react-native-web';
import { bareWherePossible } from './bareWherePossible';

// A name ending in $raw becomes one class, which every other style overrides.
const { box$raw } = StyleSheet.create({
  box$raw: {
    display: 'flex',
    flexDirection: 'column',
    flexShrink: 0,
    alignContent: 'flex-start',
    position: 'relative',
    zIndex: 0,
    boxSizing: 'border-box',
    minWidth: 0,
    minHeight: 0,
    margin: 0,
    padding: 0,
    border: '0 solid',
    listStyle: 'none',
  },
});

export default bareWherePossible(View, 'div', box$raw);
