import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** Android crashes on mounting a map in a build with no Google Maps key. */
export const canShowMap = () =>
  Platform.OS !== 'android' || Constants.expoConfig?.extra?.hasMapsKey === true;
