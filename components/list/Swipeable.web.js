// The web build leaves Reanimated out: see metro.config.cjs.
export { default } from 'react-native-gesture-handler/Swipeable';
