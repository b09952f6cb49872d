import { compressPhoto } from '@/lib/device/photos/compressPhoto';
import {
  capturePhotos,
  changeDraft,
  choosePrivate,
  saveCaption,
  saveLeftovers,
  saveNote,
  selectDraft,
} from '@/stores/actions/composer';
import {
  addEntry,
  setPrivate,
  setStartsPrivate,
} from '@/stores/actions/entries';
import { addPhotos } from '@/stores/actions/photos';
import { beginAnswer } from '@/stores/actions/questions';
import { endVisit, startVisit } from '@/stores/actions/visits';
import { useConnection } from '@/stores/connection';
import {
  closeRecords,
  openRecords,
  useRecords,
  workspace,
} from '@/stores/records';
import { useMessages } from '@/stores/ui/messages';
import { cachePicture } from '../support/native/disk';

const picture = () => cachePicture('ImageManipulator', 'A picture');

jest.mock('@/lib/device/photos/compressPhoto', () => ({
  compressPhoto: jest.fn(),
}));

const user = { id: 's', displayName: 'A B', role: 'student', premium: true };
const open = () => openRecords({ user, token: 'unused' }, {});
const stored = (type) => Object.values(useRecords.getState().records[type]);
const draft = () => selectDraft(useRecords.getState(), visitId);

let visitId;

beforeEach(async () => {
  useConnection.setState({ isOnline: false });
  compressPhoto.mockImplementation(async () => ({
    full: picture(),
    thumbnail: picture(),
  }));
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

test('a caption outlives its deleted photo, as a private note', async () => {
  changeDraft(visitId, { mode: 'caption', photoId: 'gone', caption: 'Quad' });
  await saveCaption(visitId);
  expect(stored('entry')).toMatchObject([
    { kind: 'note', text: 'Quad', private: true },
  ]);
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

const privacy = () =>
  stored('entry').map((entry) => [entry.text, Boolean(entry.private)]);

async function jot(note) {
  changeDraft(visitId, { note });
  await saveNote(visitId, 'neutral');
}

test('the lock is for one entry, and then the default holds again', async () => {
  choosePrivate(visitId, true);
  await jot('Hidden');
  await jot('Shown');
  await setStartsPrivate(true);
  choosePrivate(visitId, false);
  await jot('Shared once');
  await jot('By default');
  await addPhotos(visitId, [picture()]);
  expect(privacy()).toEqual([
    ['Hidden', true],
    ['Shown', false],
    ['Shared once', false],
    ['By default', true],
    [null, true],
  ]);
});

test('words typed in private are rescued in private, whatever is chosen for others', async () => {
  await setStartsPrivate(true);
  changeDraft(visitId, { mode: 'impression', impression: 'Dad is a lot' });
  await setStartsPrivate(false);
  changeDraft(visitId, { mode: 'note' });
  await jot('Shown');
  choosePrivate(visitId, true);
  changeDraft(visitId, { note: 'Half a' });
  await capturePhotos(visitId, [picture()]);
  await closeRecords();
  await open();
  await endVisit(stored('visit')[0]);
  expect(privacy()).toEqual([
    ['Shown', false],
    [null, true],
    ['Dad is a lot', true],
    ['Half a', true],
  ]);
});

test('a photo takes the place chosen, and the lock tapped while it is being saved', async () => {
  changeDraft(visitId, { place: 'Dorm' });
  const saving = capturePhotos(visitId, [picture()]);
  choosePrivate(visitId, true);
  await saving;
  expect(stored('entry')).toMatchObject([
    { place: 'Dorm', category: 'housing', private: true },
  ]);
  expect(draft().mode).toBe('caption');
});

test('an answer starts private wherever a parent cannot read its question', async () => {
  const answer = async (question, words) => {
    await beginAnswer(stored('visit')[0], question);
    await jot(words);
  };
  await answer({ source: 'leftOpen', text: 'Merit aid' }, 'Some');
  await answer({ source: 'suggested', text: 'Who teaches?' }, 'TAs');
  await answer({ source: 'suggested', text: '$9?', isPersonal: true }, 'No');
  expect(privacy()).toEqual([
    ['Some', true],
    ['TAs', false],
    ['No', true],
  ]);
  const [question] = stored('question');
  expect(question).toMatchObject({
    text: 'Merit aid',
    origin: 'Merit aid',
    collegeId: 'sample-01',
  });
  expect(stored('entry')).toMatchObject([
    { answerTo: question.id },
    { asked: 'Who teaches?' },
    {},
  ]);

  const sharing = setPrivate(stored('entry')[2], false);
  const { message, answer: reply } = useMessages.getState().question;
  expect(message).toContain('and its question: “$9?”');
  reply(false);
  expect(await sharing).toBe(false);
});
