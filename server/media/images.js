import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import sharp from 'sharp';
import { MAX_PHOTO_EDGE, THUMBNAIL_EDGE } from '../../core/visits/entries.js';
import { invalid, tooLarge } from '../errors.js';
import { shrink } from './shrink.js';

export const MAX_UPLOAD_BYTES = 15 * 1024 * 1024;
const MAX_MEGAPIXELS = 50;
const MAX_DECODED_BYTES = 160e6;
const FORMATS = ['jpeg', 'png', 'webp'];
const SHRINKER = fileURLToPath(new URL('./shrinkProcess.js', import.meta.url));

export const IMAGE_SIZES = ['full', 'thumbnail'];

export const fileName = (key, size) => `${key}.${size}.jpg`;
export const fileNamesOf = (key) =>
  IMAGE_SIZES.map((size) => fileName(key, size));

const notAnImage = () =>
  invalid('That file is not a whole JPEG, PNG or WebP image.');

/** Bounds memory, and leaves Node's threads free for files and compression. */
function oneAtATime(work) {
  let last = Promise.resolve();
  return (...args) => {
    const result = last.then(() => work(...args));
    last = Promise.allSettled([result]).then(() => {});
    return result;
  };
}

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

/** Memory that a large decode has used goes back only when its process ends. */
async function shrinkElsewhere(bytes, edge) {
  const running = promisify(execFile)(process.execPath, [SHRINKER, edge], {
    encoding: 'buffer',
    maxBuffer: Infinity,
  });
  // If the process ends early, `running` says why.
  running.child.stdin.on('error', () => {}).end(bytes);
  const { stdout } = await running;
  return stdout.length > 0 ? stdout : null;
}

const shrinkSmall = oneAtATime(shrink);
const shrinkLarge = oneAtATime(shrinkElsewhere);

/** Each size of an upload. The app's own are small, and wait for no large one. */
export async function renderSizes(upload) {
  if (upload.length === 0) throw notAnImage();
  const image = await sharp(upload, { limitInputPixels: false })
    .metadata()
    .catch(() => Promise.reject(notAnImage()));
  requireAcceptable(image);

  const isSmall = Math.max(image.width, image.height) <= MAX_PHOTO_EDGE;
  const shrinkInTurn = isSmall ? shrinkSmall : shrinkLarge;
  const full = await shrinkInTurn(upload, MAX_PHOTO_EDGE);
  if (!full) throw notAnImage();
  const images = { full, thumbnail: await shrinkSmall(full, THUMBNAIL_EDGE) };
  return IMAGE_SIZES.map((size) => ({ size, bytes: images[size] }));
}
