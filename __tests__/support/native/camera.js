// The part of expo-camera that the app uses. Its pictures are real JPEGs.
import { useEffect, useImperativeHandle } from 'react';
import { newPicture } from './pictures';
import { requestPermission, system } from './system';

export const Camera = {
  getCameraPermissionsAsync: async () => ({
    status: system.granted.camera ? 'granted' : 'undetermined',
  }),
  requestCameraPermissionsAsync: () => requestPermission('camera'),
};

const takePictureAsync = async () => ({ uri: await newPicture(40, 30) });

export function CameraView({ ref, onCameraReady }) {
  useImperativeHandle(ref, () => ({ takePictureAsync }));
  useEffect(() => void onCameraReady(), [onCameraReady]);
  return null;
}
