// What a student does on a phone from device.js. Each resolves to the new record's id.
import { randomUUID } from 'node:crypto';
import { addEntry } from '../../lib/sync/operations/entries.js';
import { addQuestion } from '../../lib/sync/operations/questions.js';
import { nameCategory } from '../../lib/sync/operations/ranking.js';
import { createVisit } from '../../lib/sync/operations/visits.js';
import { photoBytes } from './server.js';
import { COLLEGE_ID } from './visits.js';

const bytes = await photoBytes();

async function create(phone, operation, fields) {
  const id = randomUUID();
  await phone.write(operation, { id, ...fields });
  return id;
}

export const writeVisit = (phone, fields) =>
  create(phone, createVisit, {
    collegeId: COLLEGE_ID,
    state: 'live',
    ...fields,
  });

export const writeNote = (phone, visitId, text, fields) =>
  create(phone, addEntry, { visitId, kind: 'note', text, ...fields });

export const writeQuestion = (phone, text, collegeId) =>
  create(phone, addQuestion, { text, collegeId });

export const writePhoto = (phone, visitId) =>
  create(phone, addEntry, {
    visitId,
    kind: 'photo',
    photo: { full: bytes, thumbnail: bytes },
  });

export const writeCategory = (phone, label) =>
  create(phone, nameCategory, { label });
