import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

export const COLLEGE_ID = 'sample-01';

/** The body of a reply that must have succeeded. */
export async function succeeded(request) {
  const { status, body } = await request;
  assert.ok(status < 300, `${status}: ${JSON.stringify(body)}`);
  return body;
}

export const addVisit = (client, fields) =>
  succeeded(
    client.post('/visits', {
      id: randomUUID(),
      collegeId: COLLEGE_ID,
      state: 'live',
      ...fields,
    })
  );

export const addNote = (client, visit, fields) =>
  succeeded(
    client.post(`/visits/${visit.id}/entries`, {
      id: randomUUID(),
      kind: 'note',
      text: 'Bright library',
      ...fields,
    })
  );

export async function addPhoto(client, visit, bytes) {
  const { mediaKey } = await succeeded(client.upload(bytes));
  return addNote(client, visit, { kind: 'photo', text: null, mediaKey });
}

export const minutesAgo = (minutes) =>
  new Date(Date.now() - minutes * 60_000).toISOString();

export const addCategory = (student, label) =>
  succeeded(student.put(`/categories/${randomUUID()}`, { label }));
