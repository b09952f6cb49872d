import { launchImageLibraryAsync } from 'expo-image-picker';
import { targetOf } from '@/lib/device/mapsLink';
import { pickPhotos, timeTagsOf } from '@/lib/device/photos/photoLibrary';
import { splitAtLinks } from '@/lib/linksInText';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

test('of a phone’s EXIF data, only the time is kept', async () => {
  const exif = { DateTimeOriginal: '2026:10:12 10:20:05', GPSLatitude: 41.7 };
  launchImageLibraryAsync.mockImplementation(async (options) => ({
    assets: [
      { uri: 'a', exif: options.exif ? exif : null },
      { uri: 'b', exif: null },
    ],
  }));
  expect((await pickPhotos()).map(timeTagsOf)).toEqual([
    { DateTimeOriginal: exif.DateTimeOriginal },
    {},
  ]);
});

test('an address goes to the phone’s own maps app, as text', () => {
  const url = 'https://example.com';
  expect(targetOf({ url, place: 'A&M #1' })).toBe(
    'https://maps.apple.com/?q=A%26M%20%231'
  );
  expect(targetOf({ url })).toBe(url);
});

test('only web and email addresses in a note become links, and no word is lost', () => {
  const text =
    'Map (https://example.edu/a?b=1), or example.edu/visit.\nAsk jo@example.edu at 9:30. javascript:alert(1) file:///notes';
  const pieces = splitAtLinks(text);
  expect(pieces.map((piece) => piece.text).join('')).toBe(text);
  expect(pieces.flatMap(({ url }) => url ?? [])).toEqual([
    'https://example.edu/a?b=1',
    'https://example.edu/visit',
    'mailto:jo@example.edu',
  ]);
});
