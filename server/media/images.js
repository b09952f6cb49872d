import sharp from 'sharp';
import { MAX_PHOTO_EDGE, THUMBNAIL_EDGE } from '../../core/visits/entries.js';
import { invalid, tooLarge } from '../errors.js';

export const MAX_UPLOAD_BYTES = 15 * 1024 * 1024;
const MAX_MEGAPIXELS = 50;
const FORMATS = ['jpeg', 'png', 'webp'];

const EDGE_BY_SIZE = { full: MAX_PHOTO_EDGE, thumbnail: THUMBNAIL_EDGE };
export const IMAGE_SIZES = Object.keys(EDGE_BY_SIZE);

export const fileName = (key, size) => `${key}.${size}.jpg`;

// Each upload is decoded once, so libvips' cache would only hold memory.
sharp.cache(false);

const notAnImage = () =>
  invalid('That file is not a whole JPEG, PNG or WebP image.');

const refuse = () => Promise.reject(notAnImage());

/** Each size of an upload: upright JPEG, with no EXIF and so no location. */
export async function renderSizes(upload) {
  if (upload.length === 0) throw notAnImage();
  const image = sharp(upload, { limitInputPixels: false });
  const { format, width, height } = await image.metadata().catch(refuse);
  if (!FORMATS.includes(format)) throw notAnImage();
  if (width * height > MAX_MEGAPIXELS * 1e6) {
    throw tooLarge(`A photo can be up to ${MAX_MEGAPIXELS} megapixels.`);
  }

  const render = async ([size, edge]) => ({
    size,
    bytes: await image
      .clone()
      .autoOrient()
      .resize(edge, edge, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: 82, optimiseCoding: false })
      .toBuffer(),
  });
  return Promise.all(Object.entries(EDGE_BY_SIZE).map(render)).catch(refuse);
}
