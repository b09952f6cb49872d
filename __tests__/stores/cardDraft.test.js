import { DRAFTS } from '@/constants/StoredKeys';
import { contactFormValues } from '@/core/contacts';
import { draftOver } from '@/core/drafts';
import { compressPhoto } from '@/lib/device/photos/compressPhoto';
import { scanCard } from '@/lib/scanCard';
import { scanIntoDraft } from '@/stores/actions/contacts';
import { useConnection } from '@/stores/connection';
import {
  closeRecords,
  keep,
  openRecords,
  useRecords,
  workspace,
} from '@/stores/records';

jest.mock('@/lib/device/photos/compressPhoto', () => ({
  compressPhoto: jest.fn(),
}));
jest.mock('@/lib/scanCard', () => ({ scanCard: jest.fn() }));

const user = { id: 's', displayName: 'A B', role: 'student', premium: true };
const college = { id: 'sample-01', name: 'Alderbrook State University' };
const key = DRAFTS.newContact(college.id);

const form = () =>
  draftOver(contactFormValues({}), useRecords.getState().kept[key], (draft) =>
    keep(key, draft)
  );

function scan(card) {
  scanCard.mockResolvedValueOnce({ card, photo: {} });
  return scanIntoDraft(college, 'picture');
}

beforeEach(async () => {
  useConnection.setState({ isOnline: false });
  await openRecords({ user, token: 'unused' }, {});
  jest.spyOn(workspace().photos, 'keep').mockResolvedValue();
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

afterEach(() => closeRecords({ erase: true }));

test('scanning again mends what was misread, and keeps what was corrected or not found', async () => {
  expect(
    await scan({ name: 'Nora Pelham', title: 'Dcan', email: 'np@example.edu' })
  ).toBe('read');
  form().change('name', 'Nora Pellham');

  expect(
    await scan({
      name: 'Mora Pelham',
      title: 'Dean',
      phone: '4135550177 ext. 204',
    })
  ).toBe('readAround');
  expect(form().values).toMatchObject({
    name: 'Nora Pellham',
    title: 'Dean',
    email: 'np@example.edu',
    phone: '(413) 555-0177 ext. 204',
  });
});

test('what was typed before the first scan stays, and so does a field that was emptied', async () => {
  form().change('name', 'Nora');
  await scan({ name: 'Visit Us', title: 'Since 1821' });
  form().change('title', '');
  await scan({ name: 'Visit Us', title: 'Since 1821' });
  expect(form().values).toMatchObject({ name: 'Nora', title: '' });
});

test('a scan that goes wrong names its cause, and leaves the draft alone', async () => {
  form().change('name', 'Nora');
  compressPhoto.mockRejectedValueOnce(new Error('Not decodable'));
  expect(await scanIntoDraft(college, 'essay.pdf')).toBe('notPicture');
  scanCard.mockRejectedValueOnce(new Error('No engine'));
  expect(await scanIntoDraft(college, 'picture')).toBe('failed');
  workspace().photos.keep.mockRejectedValueOnce(new Error('Disk full'));
  expect(await scan({ title: 'Dean' })).toBe('unsaved');
  expect(form().edits).toEqual({ name: 'Nora' });
});
