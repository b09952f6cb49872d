import { Camera } from 'expo-camera';
import { Platform } from 'react-native';

/** Asks if need be. Resolves to whether the camera may be used. */
export async function requestCamera() {
  const { granted } = await Camera.requestCameraPermissionsAsync();
  return granted;
}

/**
 * Whether the user has said no for good. Android also reports a lapsed "only
 * this time" as denied, and a browser always claims that it can ask again.
 */
export const isCameraDenied = () =>
  Camera.getCameraPermissionsAsync().then(
    ({ status, canAskAgain }) =>
      status === 'denied' && (Platform.OS === 'web' || !canAskAgain),
    () => false
  );

/** Resolves to the picture's uri. */
export async function takePicture(cameraView) {
  const { uri } = await cameraView.takePictureAsync({
    quality: 0.9,
    imageType: 'jpg',
  });
  return uri;
}
