// What a release's sample holds (scripts/sample-stored-formats.js). Give each new
// type, field or draft a place here. The release tests expect two photos and a score of 67.
import { randomUUID } from 'node:crypto';
import { DRAFTS, IN_ACCOUNT } from '../../constants/StoredKeys.js';
import { addContact } from '../../lib/sync/operations/contacts.js';
import {
  deleteEntry,
  editEntry,
  setNoteSettings,
} from '../../lib/sync/operations/entries.js';
import { fileCollege } from '../../lib/sync/operations/list.js';
import { setPrice } from '../../lib/sync/operations/prices.js';
import {
  answerQuestions,
  deleteCategory,
  rateVisit,
  setWeights,
} from '../../lib/sync/operations/ranking.js';
import { propose, recommend } from './family.js';
import { photoBytes } from './server.js';
import { addNote, COLLEGE_ID, succeeded } from './visits.js';
import {
  writeCategory,
  writeNote,
  writePhoto,
  writeQuestion,
  writeVisit,
} from './writes.js';

const OFFER = { source: 'offer', cost: 58000, grants: 31000, loans: 5500 };

/** Fills the server and the phone alike. Resolves to the id of a running visit. */
export async function fillAccount({ phone, student, parent }) {
  const bytes = await photoBytes();
  const visitId = await writeVisit(phone, {
    state: 'completed',
    notes: 'Morning tour',
  });
  const id = await writeNote(phone, visitId, 'Café’s “great” 🎓');
  for (const text of ['One version', 'Another']) {
    const base = { text: 'Café’s “great” 🎓' };
    await phone.write(editEntry, { id, visitId, text, base, private: true });
  }
  const photoId = await writePhoto(phone, visitId);
  await phone.write(editEntry, { id: photoId, visitId, place: 'Dorm' });
  const answerTo = await writeQuestion(phone, 'Is there a choir?');
  await writeNote(phone, visitId, 'Two', { answerTo, private: true });
  await writeNote(phone, visitId, 'Most do', { asked: 'Who lives on campus?' });
  await phone.write(setNoteSettings, { startsPrivate: true });
  const regretted = await writeNote(phone, visitId, 'Deleted again');
  await phone.write(deleteEntry, { id: regretted, visitId });
  const band = await writeCategory(phone, 'Marching band');
  await phone.write(editEntry, {
    id,
    visitId,
    category: band,
    tag: 'con',
    dealBreaker: true,
  });
  await phone.write(deleteCategory, {
    id: await writeCategory(phone, 'Deleted again'),
  });
  await phone.write(rateVisit, {
    visitId,
    ratings: { academics: 4, dining: 2, housing: null, [band]: 5 },
  });
  await phone.write(answerQuestions, {
    visitId,
    answers: { worry: 'The cold' },
  });
  await phone.write(setWeights, {
    weights: [
      { category: 'academics', enabled: true, weight: 10 },
      { category: band, enabled: false, weight: 7 },
    ],
  });
  await phone.write(fileCollege, { collegeId: COLLEGE_ID, status: 'love' });
  await phone.write(setPrice, { collegeId: COLLEGE_ID, price: OFFER });
  await phone.write(addContact, {
    id: randomUUID(),
    collegeId: COLLEGE_ID,
    name: 'Admissions desk',
    hasCard: true,
    photo: { full: bytes, thumbnail: bytes },
  });
  const liveVisitId = await writeVisit(phone, { collegeId: 'sample-02' });
  await phone.settle();

  await succeeded(student.patch('/about-me', { homeState: 'OH', sat: 1370 }));
  await succeeded(propose(parent, student, { notes: 'In March?' }));
  await succeeded(recommend(parent, student, { note: 'Have a look' }));
  const [link] = (await succeeded(parent.get('/links'))).items;
  const weights = [{ category: 'value', enabled: true, weight: 10 }];
  await succeeded(parent.put(`/links/${link.id}/weights`, { weights }));
  await addNote(parent, { id: liveVisitId }, { text: 'From a parent' });
  await phone.settle();
  return liveVisitId;
}

/** Leaves an outbox and a draft on the phone. Resolves to the items' labels. */
export async function queueOffline(phone, visitId) {
  phone.isOnline = false;
  const id = await writeNote(phone, visitId, 'Written');
  await phone.write(editEntry, { id, visitId, text: 'Written offline' });
  await writePhoto(phone, visitId);
  await phone.write(editEntry, { id, visitId, private: true });
  await writeQuestion(phone, 'Asked offline?', COLLEGE_ID);
  const regretted = await writeNote(phone, visitId, 'Deleted offline');
  await phone.write(deleteEntry, { id: regretted, visitId });
  await phone.write(answerQuestions, { visitId, answers: { worry: 'Far' } });
  await phone.write(setWeights, {
    weights: [{ category: 'housing', enabled: false, weight: 5 }],
  });
  const surfing = await writeCategory(phone, 'Surfing');
  await phone.write(rateVisit, {
    visitId,
    ratings: { [surfing]: 3, dining: null },
  });
  await phone.write(setPrice, { collegeId: 'sample-02', price: OFFER });
  await phone.app.database.commit([
    {
      collection: IN_ACCOUNT.kept,
      key: DRAFTS.price('sample-03'),
      value: { cost: '32.5k', startedFrom: { cost: '' }, setAside: [] },
    },
    {
      collection: IN_ACCOUNT.kept,
      key: DRAFTS.composer(visitId),
      value: { mode: 'note', note: 'Half typed', isNotePrivate: true },
    },
  ]);
  return phone.app.replica.items().map(({ label }) => label);
}
