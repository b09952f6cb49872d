import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { MAX_PHOTO_EDGE, THUMBNAIL_EDGE } from '@/core/visits/entries';

async function shrink(image, source, edge) {
  const context = ImageManipulator.manipulate(source);
  if (Math.max(image.width, image.height) > edge) {
    context.resize(
      image.width >= image.height ? { width: edge } : { height: edge }
    );
  }
  const resized = await context.renderAsync();
  return resized.saveAsync({ format: SaveFormat.JPEG, compress: 0.8 });
}

/** Temporary JPEGs of a picture, upright and never enlarged: `{full, thumbnail}`. */
export async function compressPhoto(uri) {
  // Measured once decoded, because a camera's own figures ignore rotation.
  const upright = await ImageManipulator.manipulate(uri).renderAsync();
  const full = await shrink(upright, uri, MAX_PHOTO_EDGE);
  const thumbnail = await shrink(full, full.uri, THUMBNAIL_EDGE);
  return { full: full.uri, thumbnail: thumbnail.uri };
}
