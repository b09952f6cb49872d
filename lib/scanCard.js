import { readAtBestAngle } from '@/core/cards';
import { recognizeLines } from '@/lib/device/photos/textRecognition';
import { turnPhoto } from '@/lib/device/photos/turnPhoto';

/** Takes the result of compressPhoto. Resolves to `{card, photo}`, the photo turned upright; or null if it shows no card. */
export async function scanCard(photo, collegeName) {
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
