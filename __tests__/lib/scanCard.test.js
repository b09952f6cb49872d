import { NativeModules } from 'react-native';

jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: (source) => {
      let uri = source;
      return {
        rotate: (degrees) => (uri += ` turned ${degrees}`),
        renderAsync: async () => ({
          saveAsync: async () => ({ uri }),
          release() {},
        }),
        release() {},
      };
    },
  },
}));

// Set before ML Kit's own JavaScript loads, which looks for it once.
const recognize = jest.fn();
NativeModules.TextRecognition = { recognize };
const { scanCard } = require('@/lib/scanCard');

const resultOf = (...blocks) => ({
  blocks: blocks.map((lines) => ({ lines: lines.map((text) => ({ text })) })),
});
const PHOTO = { full: 'full', thumbnail: 'thumbnail' };
const JUNK = resultOf(['Wl II'], ['~ e']);

test('a sideways card fills the fields, and its image is turned upright', async () => {
  const card = resultOf(
    ['Nora Pellham', 'Admission Counselor'],
    ['802-555-0114']
  );
  recognize.mockImplementation(async (uri) =>
    uri === 'full turned 90' ? card : JUNK
  );

  expect(await scanCard(PHOTO, 'Alderwick College')).toEqual({
    card: {
      name: 'Nora Pellham',
      title: 'Admission Counselor',
      email: null,
      phone: '8025550114',
    },
    photo: { full: 'full turned 90', thumbnail: 'thumbnail turned 90' },
  });
});

test('junk at every angle is no card', async () => {
  recognize.mockReset().mockResolvedValue(JUNK);
  expect(await scanCard(PHOTO, 'Alderwick College')).toBeNull();
  expect(recognize).toHaveBeenCalledTimes(4);
});
