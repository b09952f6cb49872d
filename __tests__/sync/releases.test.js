// What each release stored must open in this one. The files in releases/ are never edited.
import assert from 'node:assert/strict';
import { cp, readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import Database from 'better-sqlite3';
import { createPhone } from '../support/device.js';
import { createInstallation } from '../support/installation.js';
import { clientFor } from '../support/server.js';
import { runCli, spawnServer } from '../support/serverProcess.js';
import { succeeded } from '../support/visits.js';

const RELEASES = fileURLToPath(new URL('../releases', import.meta.url));

/** Starts a server on an installation that `fill` has put a release's data into. */
async function serve(context, options, fill) {
  const { settings, remove } = await createInstallation(options);
  await fill(settings);
  const { url, stop } = await spawnServer(settings);
  context.after(() => stop().then(remove));
  async function signIn(credentials) {
    const session = await succeeded(
      clientFor(url).post('/auth/login', credentials)
    );
    return { ...clientFor(url, session.token), ...session };
  }
  return { url, settings, signIn };
}

async function checkWhole(student, contents) {
  const { changes } = await succeeded(student.get('/sync'));
  assert.deepEqual(changes, contents.changes);
  const keys = changes.flatMap(
    ({ record }) => record?.mediaKey ?? record?.cardMediaKey ?? []
  );
  assert.equal(keys.length, 2);
  for (const key of keys) await succeeded(student.get(`/media/${key}`));
  const { items } = await succeeded(
    student.get(`/students/${student.user.id}/ranking`)
  );
  assert.equal(items[0].score, 67);
}

async function loadPhone(phone, folder) {
  const { id } = phone.user;
  const sqlite = new Database(join(folder, `account-${id}.sqlite`));
  phone.rows = {};
  for (const { collection, key, value } of sqlite
    .prepare('SELECT * FROM stored')
    .all()) {
    (phone.rows[collection] ??= {})[key] = value;
  }
  sqlite.close();
  const photos = join(folder, 'photos', id);
  for (const name of await readdir(photos))
    phone.files.set(name, await readFile(join(photos, name)));
  await phone.restart();
}

for (const release of await readdir(RELEASES)) {
  const pathOf = (name) => join(RELEASES, release, name);
  const contents = JSON.parse(await readFile(pathOf('contents.json')));

  test(`${release}: the server’s data opens whole, and the phone’s outbox drains into it`, async (t) => {
    const { url, settings, signIn } = await serve(
      t,
      { embedded: true },
      async ({ DATA_DIR }) => {
        await cp(pathOf('server'), DATA_DIR, { recursive: true });
        await cp(pathOf('phone'), join(DATA_DIR, 'phone'), { recursive: true });
      }
    );
    const student = await signIn(contents.student);
    await checkWhole(student, contents);

    const phone = await createPhone(url, student);
    t.after(phone.kill);
    await loadPhone(phone, join(settings.DATA_DIR, 'phone'));
    await phone.settle();
    assert.deepEqual(phone.app.replica.items(), []);
    async function feedOf(reader) {
      const { entries } = await succeeded(
        reader.get(`/visits/${contents.liveVisitId}`)
      );
      return entries.map(({ text, kind }) => text ?? kind);
    }
    const feed = ['From a parent', 'Written offline', 'photo'];
    assert.deepEqual(await feedOf(student), feed);
    // From 0.2.0 on, the outbox also marks that note Only me.
    assert.deepEqual(
      await feedOf(await signIn(contents.parent)),
      release === '0.1.0' ? feed : ['From a parent', 'photo']
    );
  });

  test(`${release}: its backup restores whole`, async (t) => {
    const { signIn } = await serve(t, {}, (settings) =>
      runCli(settings, 'restore', pathOf('backup'))
    );
    await checkWhole(await signIn(contents.student), contents);
  });
}
