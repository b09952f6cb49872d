import { CameraView } from 'expo-camera';
import { useEffect, useRef, useState } from 'react';
import { Linking, Platform, StyleSheet, View } from 'react-native';
import Text from '@/components/ui/content/Text';
import Button from '@/components/ui/controls/Button';
import IconButton from '@/components/ui/controls/IconButton';
import Tappable from '@/components/ui/controls/Tappable';
import EmptyState from '@/components/ui/feedback/EmptyState';
import Notice from '@/components/ui/feedback/Notice';
import Page from '@/components/ui/layout/Page';
import { RADIUS, READABLE_WIDTH, SPACE } from '@/constants/Layout';
import { requestCamera, takePicture } from '@/lib/device/photos/camera';
import { pickPhotos } from '@/lib/device/photos/photoLibrary';
import { whenRunning } from '@/lib/device/photos/viewfinder';
import DarkRoom from './DarkRoom';

function NoCamera({ onPick, onClose, children }) {
  return (
    <Page>
      <EmptyState
        icon="no-photography"
        title="The camera isn’t available"
        message="Allow the camera in your settings, or use a photo that you already have."
      >
        <Button icon="photo-library" onPress={onPick}>
          Choose from library
        </Button>
        {children}
        {Platform.OS !== 'web' && (
          <Button mode="outlined" onPress={() => Linking.openSettings()}>
            Open Settings
          </Button>
        )}
        <Button mode="text" onPress={onClose}>
          Close
        </Button>
      </EmptyState>
    </Page>
  );
}

/**
 * The full-screen camera, open for as long as it is mounted. `onCapture` gets
 * the uri of a picture from the camera or the library. `hint` shows under the
 * viewfinder, and `fallback` is a further button for when there is no camera.
 */
export default function CameraCapture({ hint, fallback, onCapture, onClose }) {
  const camera = useRef(null);
  const viewfinder = useRef(null);
  const [isAllowed, setIsAllowed] = useState(null);
  const [isReady, setIsReady] = useState(false);
  const [isShooting, setIsShooting] = useState(false);
  const [problem, setProblem] = useState(null);

  useEffect(() => {
    requestCamera().then(setIsAllowed, () => setIsAllowed(false));
  }, []);

  async function enableShutter() {
    // Null if the camera was closed, or failed, while it was starting.
    if (!viewfinder.current) return;
    await whenRunning(viewfinder.current);
    setIsReady(true);
  }

  async function shoot() {
    setIsShooting(true);
    const uri = await takePicture(camera.current).catch(() => null);
    setIsShooting(false);
    if (uri) onCapture(uri);
    else setProblem('The camera didn’t take that picture. Try again.');
  }

  async function pick() {
    const uris = await pickPhotos().catch(() => null);
    if (!uris) setProblem('That file isn’t a picture. Choose another.');
    else if (uris.length > 0) onCapture(uris[0]);
  }

  return (
    <DarkRoom label="Camera" onClose={onClose}>
      {problem && <Notice tone="error">{problem}</Notice>}
      {isAllowed === false ? (
        <NoCamera onPick={pick} onClose={onClose}>
          {fallback}
        </NoCamera>
      ) : (
        <>
          <View ref={viewfinder} style={styles.fill}>
            {isAllowed && (
              <CameraView
                ref={camera}
                facing="back"
                responsiveOrientationWhenOrientationLocked
                onCameraReady={enableShutter}
                onMountError={() => setIsAllowed(false)}
                style={styles.fill}
              />
            )}
          </View>
          {hint ? <Text style={styles.hint}>{hint}</Text> : null}
          <View style={styles.controls}>
            <IconButton
              icon="close"
              label="Close camera"
              tone="onSurface"
              size={28}
              onPress={onClose}
            />
            <Tappable
              aria-label="Take picture"
              disabled={!isReady || isShooting}
              onPress={shoot}
              style={styles.ring}
            >
              <View style={styles.shutter} />
            </Tappable>
            <IconButton
              icon="photo-library"
              label="Choose from library"
              tone="onSurface"
              size={28}
              onPress={pick}
            />
          </View>
        </>
      )}
    </DarkRoom>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hint: {
    paddingTop: SPACE.wide,
    paddingHorizontal: SPACE.gutter,
    textAlign: 'center',
  },
  controls: {
    ...READABLE_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-around',
    paddingVertical: SPACE.section,
  },
  ring: {
    padding: SPACE.tight,
    borderWidth: 4,
    borderColor: 'white',
    borderRadius: RADIUS.pill,
  },
  shutter: {
    width: 60,
    height: 60,
    borderRadius: RADIUS.pill,
    backgroundColor: 'white',
  },
});
