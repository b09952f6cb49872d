import assert from 'node:assert/strict';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { backUp } from '../../server/backup/backUp.js';
import { mediaPath, tablePath } from '../../server/backup/format.js';
import { fileNamesOf } from '../../server/media/images.js';
import { startServer } from '../support/server.js';
import { addPhoto, addVisit, succeeded } from '../support/visits.js';

/** Backs up two visits with a photo each. `meanwhile` runs before each photo is read. */
async function backUpBusyServer(t, meanwhile) {
  const server = await startServer();
  t.after(server.stop);
  const student = await server.signUp();
  const visitByFile = new Map();
  const user = {
    async logVisit() {
      const visit = await addVisit(student);
      const { mediaKey } = await addPhoto(student, visit);
      visitByFile.set(fileNamesOf(mediaKey)[0], visit);
    },
    deleteVisit: ({ id }) => succeeded(student.delete(`/visits/${id}`)),
  };
  await user.logVisit();
  await user.logVisit();

  let reads = 0;
  async function get(name) {
    const visit = visitByFile.get(name);
    if (visit) await meanwhile(user, visit, (reads += 1));
    return server.app.media.get(name);
  }
  const folder = join(server.dataDir, 'copy');
  const report = await backUp({ db: server.app.db, media: { get } }, folder);

  const lines = await readFile(tablePath(folder, 'records'), 'utf8');
  const shown = lines
    .trim()
    .split('\n')
    .map((line) => JSON.parse(JSON.parse(line).content)?.mediaKey)
    .filter(Boolean);
  return {
    ...report,
    needed: shown.flatMap(fileNamesOf).sort(),
    held: (await readdir(mediaPath(folder))).sort(),
  };
}

test('a backup is whole, though visits come and go while it runs', async (t) => {
  const { lost, photos, needed, held } = await backUpBusyServer(
    t,
    async (user, visit, reads) => {
      // Before the snapshot, and then after it.
      if (reads === 1) await user.logVisit();
      if (reads === 1 || reads === 3) await user.deleteVisit(visit);
    }
  );
  assert.deepEqual([lost, photos], [0, 1]);
  assert.deepEqual(held, needed);
});

test('a backup that deletions keep outrunning says what it lacks', async (t) => {
  const { lost, needed, held } = await backUpBusyServer(
    t,
    async (user, visit, reads) => {
      if (reads === 1) return;
      await user.logVisit();
      await user.deleteVisit(visit);
    }
  );
  assert.deepEqual([lost, needed.length, held.length], [1, 4, 2]);
});
