import sharp from 'sharp';
import { MAX_PHOTO_EDGE, THUMBNAIL_EDGE } from '../../core/visits/entries.js';
import { invalid, tooLarge } from '../errors.js';

export const MAX_UPLOAD_BYTES = 15 * 1024 * 1024;
const MAX_MEGAPIXELS = 50;
const MAX_DECODED_BYTES = 200e6;
const FORMATS = ['jpeg', 'png', 'webp'];

export const IMAGE_SIZES = ['full', 'thumbnail'];

export const fileName = (key, size) => `${key}.${size}.jpg`;
export const fileNamesOf = (key) =>
  IMAGE_SIZES.map((size) => fileName(key, size));

// Each upload is decoded once, so libvips' cache would only hold memory.
sharp.cache(false);

const notAnImage = () =>
  invalid('That file is not a whole JPEG, PNG or WebP image.');

const refuse = () => Promise.reject(notAnImage());

function createQueue() {
  let last = Promise.resolve();
  return (work) => {
    const result = last.then(work);
    last = Promise.allSettled([result]).then(() => {});
    return result;
  };
}

// One at a time bounds memory, and leaves threads for files and compression.
// The app shrinks a photo before sending it, so its own never wait for a large one.
const queues = { small: createQueue(), large: createQueue() };

/** What an interlaced PNG or a progressive JPEG takes, since it is held whole. */
function decodedBytes({ width, height, channels, depth, ...image }) {
  if (!image.isProgressive) return 0;
  // A JPEG's coefficients are 16 bits, and its color may be stored at half size.
  const sampleBytes = image.format === 'jpeg' || depth === 'ushort' ? 2 : 1;
  const share = image.chromaSubsampling === '4:2:0' ? 0.5 : 1;
  return width * height * channels * sampleBytes * share;
}

function requireAcceptable(image) {
  if (!FORMATS.includes(image.format)) throw notAnImage();
  if (image.width * image.height > MAX_MEGAPIXELS * 1e6) {
    throw tooLarge(`A photo can be up to ${MAX_MEGAPIXELS} megapixels.`);
  }
  if (decodedBytes(image) > MAX_DECODED_BYTES) {
    throw tooLarge(
      'This photo is too large for an interlaced or progressive file. Save it smaller, or as an ordinary JPEG.'
    );
  }
}

const shrink = (bytes, edge) =>
  sharp(bytes)
    .autoOrient()
    .resize(edge, edge, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 82, optimiseCoding: false })
    .toBuffer();

async function render(upload) {
  const full = await shrink(upload, MAX_PHOTO_EDGE);
  const images = { full, thumbnail: await shrink(full, THUMBNAIL_EDGE) };
  return IMAGE_SIZES.map((size) => ({ size, bytes: images[size] }));
}

/** Each size of an upload: upright JPEG, with no EXIF and so no location. */
export async function renderSizes(upload) {
  if (upload.length === 0) throw notAnImage();
  const image = await sharp(upload, { limitInputPixels: false })
    .metadata()
    .catch(refuse);
  requireAcceptable(image);

  const isSmall = Math.max(image.width, image.height) <= MAX_PHOTO_EDGE;
  const inTurn = isSmall ? queues.small : queues.large;
  return inTurn(() => render(upload)).catch(refuse);
}
