import {
  changeDraft,
  saveCaption,
  saveLeftovers,
  saveNote,
  selectDraft,
} from '@/stores/actions/composer';
import { addEntry } from '@/stores/actions/entries';
import { endVisit, startVisit } from '@/stores/actions/visits';
import { useConnection } from '@/stores/connection';
import {
  closeRecords,
  openRecords,
  useRecords,
  workspace,
} from '@/stores/records';

const user = { id: 's', displayName: 'A B', role: 'student', premium: true };
const open = () => openRecords({ user, token: 'unused' }, {});
const stored = (type) => Object.values(useRecords.getState().records[type]);
const draft = () => selectDraft(useRecords.getState(), visitId);

let visitId;

beforeEach(async () => {
  useConnection.setState({ isOnline: false });
  await open();
  visitId = await startVisit('sample-01');
});

afterEach(async () => {
  jest.restoreAllMocks();
  await closeRecords({ erase: true });
});

test('a bouncing thumb starts one visit and saves one note', async () => {
  expect(await startVisit('sample-01')).toBe(visitId);
  changeDraft(visitId, { place: 'Dining hall', note: ' cold fries ' });
  await Promise.all([saveNote(visitId, 'con'), saveNote(visitId, 'con')]);
  expect(stored('visit')).toHaveLength(1);
  expect(stored('entry')).toMatchObject([
    { text: 'Dining hall: cold fries', tag: 'con', category: 'dining' },
  ]);
});

test('a note that a full disk refuses goes back into the field', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  changeDraft(visitId, { note: 'Keep me' });
  jest
    .spyOn(workspace().database, 'commit')
    .mockRejectedValue(new Error('Disk full'));
  expect(await saveNote(visitId, 'pro')).toBe(false);
  expect(stored('entry')).toEqual([]);
  expect(draft().note).toBe('Keep me');

  const saving = saveNote(visitId, 'pro');
  changeDraft(visitId, { note: 'And me' });
  await saving;
  expect(draft().note).toBe('Keep me\n\nAnd me');
});

test('a caption outlives its deleted photo, as a note', async () => {
  changeDraft(visitId, { mode: 'caption', photoId: 'gone', caption: 'Quad' });
  await saveCaption(visitId);
  expect(stored('entry')).toMatchObject([{ kind: 'note', text: 'Quad' }]);
  expect(draft().mode).toBe('note');
});

test('a caption never replaces one that was saved while it was typed', async () => {
  const typeOver = async (text, caption) => {
    const photoId = await addEntry(visitId, { kind: 'photo', text });
    changeDraft(visitId, { mode: 'caption', photoId, caption });
    await saveCaption(visitId);
  };
  const long = 'x'.repeat(200);
  await typeOver('The quad at noon', 'The quad');
  await typeOver('The quad', 'Elm trees');
  await typeOver(long, 'No room');
  expect(stored('entry').map(({ kind, text }) => [kind, text])).toEqual([
    ['photo', 'The quad at noon'],
    ['photo', 'The quad\n\nElm trees'],
    ['photo', long],
    ['note', 'No room'],
  ]);
});

test('finishing saves what it can, and brings up what is too long', async () => {
  changeDraft(visitId, { note: 'Rain', impression: 'x'.repeat(2001) });
  expect(await saveLeftovers(visitId)).toBe(false);
  expect(draft()).toMatchObject({ mode: 'impression', note: '' });
  changeDraft(visitId, { impression: 'Calm' });
  expect(await saveLeftovers(visitId)).toBe(true);
  expect(stored('entry')).toMatchObject([{ text: 'Rain' }, { text: 'Calm' }]);
});

test('drafts survive a restart, and are saved when the visit ends', async () => {
  changeDraft(visitId, { note: 'Half a', impression: 'Calm' });
  await closeRecords();
  await open();
  await endVisit(stored('visit')[0]);
  expect(stored('entry')).toMatchObject([
    { kind: 'impression', text: 'Calm' },
    { kind: 'note', text: 'Half a', tag: 'neutral' },
  ]);
  expect(stored('visit')).toMatchObject([{ state: 'completed' }]);
});
