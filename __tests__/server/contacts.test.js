import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { startServer } from '../support/server.js';
import { COLLEGE_ID, minutesAgo, succeeded } from '../support/visits.js';

const server = await startServer();
after(server.stop);

const post = (client, fields) =>
  client.post('/contacts', {
    id: randomUUID(),
    collegeId: COLLEGE_ID,
    name: 'Nora Pellham',
    ...fields,
  });

async function scan(client) {
  const { mediaKey } = await succeeded(client.upload());
  return succeeded(post(client, { cardMediaKey: mediaKey }));
}

test('a contact is tidied, synced, and saved only once', async () => {
  const student = await server.signUp();
  const typed = {
    name: ' Nora Pellham ',
    title: ' ',
    email: ' NP@Example.edu',
  };
  const contact = await succeeded(post(student, typed));
  const { name, title, email, phone, hasCard } = contact;
  assert.deepEqual(
    [name, title, email, phone, hasCard],
    ['Nora Pellham', null, 'np@example.edu', null, false]
  );

  assert.equal((await post(student, { id: contact.id })).status, 409);
  const { changes } = await succeeded(student.get('/sync'));
  assert.deepEqual(
    changes.map(({ record }) => record),
    [contact]
  );
});

test('bad input is refused with its cause', async () => {
  const student = await server.signUp();
  for (const [fields, status, message] of [
    [{ name: '  ' }, 400, /name can’t be empty/],
    [{ name: 'n'.repeat(101) }, 400, /up to 100 characters/],
    [{ email: 'nora@' }, 400, /email address like/],
    [{ phone: 'call me' }, 400, /phone number like/],
    [{ collegeId: 'nowhere' }, 404, /college/],
    [{ cardMediaKey: randomUUID() }, 422, /does not have this photo/],
  ]) {
    const reply = await post(student, fields);
    assert.equal(reply.status, status);
    assert.match(reply.body.message, message);
  }
});

test('edits merge field by field, and the later one wins', async () => {
  const student = await server.signUp();
  const { id } = await succeeded(post(student, { phone: '802 555 0114' }));
  const patch = (body) => succeeded(student.patch(`/contacts/${id}`, body));

  await patch({ title: 'Dean', phone: '', updatedAt: minutesAgo(1) });
  const { name, title, phone } = await patch({
    name: 'Nora Vance',
    title: 'Counselor',
    updatedAt: minutesAgo(5),
  });
  assert.deepEqual([name, title, phone], ['Nora Vance', 'Dean', null]);
});

test('deleting a contact deletes its card, and can be repeated', async () => {
  const student = await server.signUp();
  const { id, cardMediaKey } = await scan(student);
  assert.equal((await student.get(`/media/${cardMediaKey}`)).status, 200);

  assert.equal((await student.delete(`/contacts/${id}`)).status, 204);
  assert.equal((await student.delete(`/contacts/${id}`)).status, 204);
  assert.equal((await student.get(`/media/${cardMediaKey}`)).status, 404);
  const edited = await student.patch(`/contacts/${id}`, { name: 'Back' });
  assert.equal(edited.status, 404);
});

test('contacts and cards are hidden from others, a linked parent included', async () => {
  const student = await server.signUp();
  const parent = await server.signUp({ role: 'parent' });
  const { code } = await succeeded(student.post('/invites'));
  const link = await succeeded(parent.post('/links', { code }));
  await succeeded(student.patch(`/links/${link.id}`, { state: 'active' }));
  const { id, cardMediaKey } = await scan(student);

  for (const other of [parent, await server.signUp()]) {
    const replies = [
      await other.get(`/media/${cardMediaKey}`),
      await other.patch(`/contacts/${id}`, { name: 'Changed' }),
      await other.delete(`/contacts/${id}`),
      await post(other, { cardMediaKey }),
    ];
    assert.deepEqual(
      replies.map(({ status }) => status),
      [403, 403, 403, 403]
    );
  }
  assert.equal((await post(parent)).status, 403);
});
