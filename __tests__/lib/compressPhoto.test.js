import { ImageManipulator } from 'expo-image-manipulator';
import { MAX_PHOTO_EDGE, THUMBNAIL_EDGE } from '@/core/visits/entries';
import { compressPhoto } from '@/lib/device/photos/compressPhoto';

jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {},
}));

const unreleased = new Set();

function held(object) {
  unreleased.add(object);
  return Object.assign(object, { release: () => unreleased.delete(object) });
}

// A square picture, whose uri is its edge.
ImageManipulator.manipulate = (source) => {
  let width = source.width ?? Number(source);
  return held({
    resize: (size) => (width = size.width),
    async renderAsync() {
      if (!width) throw new Error('Not a picture.');
      const size = { width, height: width };
      const saveAsync = async () => ({ ...size, uri: String(width) });
      return held({ ...size, saveAsync });
    },
  });
};

afterEach(() => expect(unreleased.size).toBe(0));

test.each([
  [4032, MAX_PHOTO_EDGE, THUMBNAIL_EDGE],
  [100, 100, 100],
])('a picture of %i px leaves no bitmap held', async (edge, full, small) => {
  expect(await compressPhoto(String(edge))).toEqual({
    full: String(full),
    thumbnail: String(small),
  });
});

test('nor does a file that is no picture', () =>
  expect(compressPhoto('notes.txt')).rejects.toThrow('Not a picture.'));
