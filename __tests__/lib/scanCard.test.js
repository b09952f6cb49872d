import { NativeModules } from 'react-native';
import { cachedFiles } from '../support/native/disk';
import { newPicture, sizeOf } from '../support/native/pictures';

// Set before ML Kit's own JavaScript loads, which looks for it once.
const recognize = jest.fn();
NativeModules.TextRecognition = { recognize };
const { scanCard } = require('@/lib/scanCard');

const resultOf = (...blocks) => ({
  blocks: blocks.map((lines) => ({ lines: lines.map((text) => ({ text })) })),
});
const newPhoto = async () => ({
  full: await newPicture(30, 40),
  thumbnail: await newPicture(3, 4),
});
const JUNK = resultOf(['Wl II'], ['~ e']);

test('junk at every angle is no card, and leaves no picture', async () => {
  recognize.mockResolvedValue(JUNK);
  expect(await scanCard(await newPhoto(), 'Alderwick College')).toBeNull();
  expect(recognize).toHaveBeenCalledTimes(4);
  expect(cachedFiles()).toEqual([]);
});

test('a sideways card fills the fields, and only its upright images are left', async () => {
  const lines = resultOf(
    ['NORA MCBRIDE', 'Admission Counselor'],
    ['802-555-0114']
  );
  recognize.mockImplementation(async (uri) =>
    (await sizeOf(uri)).width === 40 ? lines : JUNK
  );

  const { card, photo } = await scanCard(await newPhoto(), 'Alderwick College');
  expect(card).toEqual({
    name: 'Nora McBride',
    title: 'Admission Counselor',
    email: null,
    phone: '8025550114',
  });
  expect(await sizeOf(photo.full)).toEqual({ width: 40, height: 30 });
  expect(await sizeOf(photo.thumbnail)).toEqual({ width: 4, height: 3 });
  expect(cachedFiles()).toHaveLength(2);
});
