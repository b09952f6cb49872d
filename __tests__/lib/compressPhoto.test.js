import { MAX_PHOTO_EDGE, THUMBNAIL_EDGE } from '@/core/visits/entries';
import { compressPhoto } from '@/lib/device/photos/compressPhoto';
import { cachePicture } from '../support/native/disk';
import { unreleased } from '../support/native/imageManipulator';
import { newPicture, sizeOf } from '../support/native/pictures';

afterEach(() => expect(unreleased.size).toBe(0));

test('a file that is no picture leaves no bitmap held', async () => {
  const notes = cachePicture('ImagePicker', 'Not a picture');
  await expect(compressPhoto(notes)).rejects.toBeDefined();
});

test.each([
  [4032, MAX_PHOTO_EDGE, THUMBNAIL_EDGE],
  [100, 100, 100],
])('a picture %i px tall becomes %i and %i', async (height, ...edges) => {
  const { full, thumbnail } = await compressPhoto(await newPicture(80, height));
  const sizes = await Promise.all([full, thumbnail].map(sizeOf));
  expect(sizes.map((size) => size.height)).toEqual(edges);
});
