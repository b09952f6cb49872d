import { useState } from 'react';
import { usePhotoBatches } from '@/hooks/records/usePhotoBatches';
import { isCameraDenied } from '@/lib/device/photos/camera';
import { pickPhotos } from '@/lib/device/photos/photoLibrary';
import { capturePhotos } from '@/stores/actions/composer';
import { showToast } from '@/stores/ui/messages';

/** Resolves to the uris of the pictures that the user chooses. */
export const choosePhotos = () =>
  pickPhotos({ multiple: true }).catch(() => {
    showToast('That file isn’t a picture. Choose a JPEG or PNG.');
    return [];
  });

/** Photos for a visit, from the camera or, where that is denied, the library. */
export function usePhotoCapture(visitId, onSave) {
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  // Several at once have a notice of their own.
  const isSavingOne = usePhotoBatches().some(
    (batch) =>
      batch.visitId === visitId &&
      batch.total === 1 &&
      !batch.isStalled &&
      !batch.lost
  );
  const closeCamera = () => setIsCameraOpen(false);

  async function save(uris) {
    closeCamera();
    if (uris.length === 0) return;
    await onSave(capturePhotos(visitId, uris), 'Photo saved');
  }

  const openLibrary = async () => save(await choosePhotos());

  async function openCamera() {
    if (await isCameraDenied()) await openLibrary();
    else setIsCameraOpen(true);
  }

  return {
    isCameraOpen,
    isSavingOne,
    setIsCameraOpen,
    openCamera,
    closeCamera,
    openLibrary,
    save,
  };
}
