// expo-image-manipulator's web build resizes in JavaScript and encodes a PNG at
// every step, which takes seconds. A canvas does the same work directly.
import { MAX_PHOTO_EDGE, THUMBNAIL_EDGE } from '@/core/visits/entries';

function shrink(image, edge) {
  const scale = Math.min(1, edge / Math.max(image.width, image.height));
  const [width, height] = [image.width, image.height].map((side) =>
    Math.max(1, Math.round(side * scale))
  );
  const canvas = new OffscreenCanvas(width, height);
  // Kept off the GPU, since its pixels are read straight back.
  const context = canvas.getContext('2d', { willReadFrequently: true });
  // JPEG has no transparency.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  // Down to half size, plain blending misses no pixel and is four times as fast.
  context.imageSmoothingQuality = scale >= 0.5 ? 'low' : 'medium';
  context.drawImage(image, 0, 0, width, height);
  return canvas;
}

const saveJpeg = async (canvas) =>
  URL.createObjectURL(
    await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 })
  );

export async function compressPhoto(uri) {
  // Decoding turns the picture upright.
  const upright = await createImageBitmap(await (await fetch(uri)).blob());
  const large = shrink(upright, MAX_PHOTO_EDGE);
  upright.close();
  const [full, thumbnail] = await Promise.all(
    [large, shrink(large, THUMBNAIL_EDGE)].map(saveJpeg)
  );
  return { full, thumbnail };
}
