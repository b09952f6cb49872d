import { readAtBestAngle } from '@/core/cards';
import { compressPhoto } from '@/lib/device/photos/compressPhoto';
import { recognizeLines } from '@/lib/device/photos/textRecognition';
import { turnPhoto } from '@/lib/device/photos/turnPhoto';

/** Resolves to `{card, photo}`, the photo turned upright; or null if it shows no card. */
export async function scanCard(uri, collegeName) {
  const photo = await compressPhoto(uri);
  const turned = {};
  const reading = await readAtBestAngle(
    async (degrees) => {
      turned[degrees] = await turnPhoto(photo.full, degrees);
      return recognizeLines(turned[degrees]);
    },
    { collegeName }
  );
  if (!reading) return null;

  const { card, degrees } = reading;
  const thumbnail = await turnPhoto(photo.thumbnail, degrees);
  return { card, photo: { full: turned[degrees], thumbnail } };
}
