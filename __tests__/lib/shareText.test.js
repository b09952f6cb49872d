import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';
import { shareText } from '@/lib/device/sharing/shareText';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const failing = (name) => () => Promise.reject({ name });

test.each([
  ['opens', async () => ({ action: 'sharedAction' }), 'shared', []],
  ['is closed', failing('AbortError'), 'shared', []],
  ['is missing', failing('Error'), 'copied', [['Top three']]],
])('where the share sheet %s', async (what, share, outcome, copies) => {
  jest.spyOn(Share, 'share').mockImplementation(share);
  expect(await shareText('Top three')).toBe(outcome);
  expect(Share.share).toHaveBeenLastCalledWith({ message: 'Top three' });
  expect(setStringAsync.mock.calls).toEqual(copies);
});
