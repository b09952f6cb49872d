import { readAtBestAngle } from '@/core/cards';
import { recognizeLines } from '@/lib/device/photos/textRecognition';
import { turnPhoto } from '@/lib/device/photos/turnPhoto';
import { discardPicture } from '@/lib/device/storage/temporaryFiles';

/**
 * Takes the result of compressPhoto. Resolves to `{card, photo}`, the photo turned
 * upright; or null if it shows no card. Every other copy is removed.
 */
export async function scanCard(taken, collegeName) {
  const turned = {};
  const photo = {};
  try {
    const reading = await readAtBestAngle(
      async (degrees) => {
        turned[degrees] = await turnPhoto(taken.full, degrees);
        return recognizeLines(turned[degrees]);
      },
      { collegeName }
    );
    if (!reading) return null;

    photo.thumbnail = await turnPhoto(taken.thumbnail, reading.degrees);
    photo.full = turned[reading.degrees];
    return { card: reading.card, photo };
  } finally {
    [taken, turned]
      .flatMap(Object.values)
      .filter((copy) => !Object.values(photo).includes(copy))
      .forEach((copy) => discardPicture(copy));
  }
}
