import assert from 'node:assert/strict';
import { once } from 'node:events';
import { connect } from 'node:net';
import { test } from 'node:test';
import { createInstallation } from '../support/installation.js';
import { clientFor } from '../support/server.js';
import { signUpAt, spawnServer } from '../support/serverProcess.js';
import { addNote, addPhoto, addVisit } from '../support/visits.js';

const KILLS = 20;
const WRITERS = [addPhoto, addPhoto, addNote, addNote, addNote, addNote];

test(`${KILLS} kills under load lose no acknowledged record or photo`, async (t) => {
  const { settings, remove } = await createInstallation();
  let server = await spawnServer(settings);
  t.after(() => server.stop().then(remove));
  const student = await signUpAt(server.url);
  const visit = await addVisit(student);
  const acknowledged = [];

  for (let kill = 0; kill < KILLS; kill += 1) {
    const client = clientFor(server.url, student.token);
    const killAt = acknowledged.length + 15 + kill;
    let killed;
    const writeUntilKilled = async (write) => {
      try {
        for (;;) {
          if (acknowledged.push(await write(client, visit)) === killAt)
            killed = server.stop('SIGKILL');
        }
      } catch (error) {
        if (!killed) throw error;
      }
    };
    await Promise.all(WRITERS.map(writeUntilKilled));
    await killed;
    server = await spawnServer(settings);
  }

  const client = clientFor(server.url, student.token);
  const { entries } = (await client.get(`/visits/${visit.id}`)).body;
  const stored = new Set(entries.map(({ id }) => id));
  assert.deepEqual(
    acknowledged.filter(({ id }) => !stored.has(id)),
    []
  );

  const photos = entries.filter(({ mediaKey }) => mediaKey);
  assert.ok(photos.length > 0);
  for (const { mediaKey } of photos) {
    assert.equal((await client.get(`/media/${mediaKey}`)).status, 200);
  }
  const silent = connect(new URL(server.url).port, '127.0.0.1').resume();
  await once(silent, 'connect');
  await client.get('/health');
  assert.equal(
    await server.stop('SIGTERM'),
    0,
    'a signal stops it cleanly, whoever stays connected'
  );
});
