import { SaveFormat } from 'expo-image-manipulator';
import { MAX_PHOTO_EDGE, THUMBNAIL_EDGE } from '@/core/visits/entries';
import { editPicture } from './editPicture';

const asItIs = () => {};
const save = (image) =>
  image.saveAsync({ format: SaveFormat.JPEG, compress: 0.8 });

function shrink({ width, height }, source, edge) {
  const size = width >= height ? { width: edge } : { height: edge };
  const fits = Math.max(width, height) <= edge;
  return editPicture(
    source,
    fits ? asItIs : (context) => context.resize(size),
    save
  );
}

/** Temporary JPEGs of a picture, upright and never enlarged: `{full, thumbnail}`. */
export async function compressPhoto(uri) {
  // Measured once decoded, because a camera's own figures ignore rotation.
  const full = await editPicture(uri, asItIs, (upright) =>
    shrink(upright, upright, MAX_PHOTO_EDGE)
  );
  const thumbnail = await shrink(full, full.uri, THUMBNAIL_EDGE);
  return { full: full.uri, thumbnail: thumbnail.uri };
}
