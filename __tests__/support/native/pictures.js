import { cachePicture } from './disk';
import { loadInNode } from './node';

/** sharp, on bytes or a uri. */
export const openPicture = (source) =>
  loadInNode('sharp')(source.replace?.('file://', '') ?? source);

/** The uri of a real JPEG, where the camera would leave it. */
export async function newPicture(width, height) {
  const create = { width, height, channels: 3, background: 'teal' };
  const bytes = await openPicture({ create }).jpeg().toBuffer();
  return cachePicture('Camera', bytes);
}

export async function sizeOf(source) {
  const { width, height } = await openPicture(source).metadata();
  return { width, height };
}
