import { Camera } from 'expo-camera';
import { Platform } from 'react-native';

const RETRY_MS = 100;
const ATTEMPTS = 20;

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

/** The uri of a picture. A camera can say that it is ready before it has a frame. */
export async function takePicture(cameraView, attempts = ATTEMPTS) {
  try {
    const { uri } = await cameraView.takePictureAsync({
      quality: 0.9,
      imageType: 'jpg',
    });
    return uri;
  } catch (error) {
    if (error.code !== 'ERR_CAMERA_NOT_READY' || attempts <= 1) throw error;
    await new Promise((resolve) => setTimeout(resolve, RETRY_MS));
    return takePicture(cameraView, attempts - 1);
  }
}
