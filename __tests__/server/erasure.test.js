import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { cp, readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import Database from 'better-sqlite3';
import { sql } from 'kysely';
import { connect } from '../../server/db/connect.js';
import { IN_MEMORY } from '../../server/db/sqlite.js';
import { createEraser } from '../../server/erasure/eraser.js';
import { fileNamesOf } from '../../server/media/images.js';
import { linkFamily } from '../support/family.js';
import { createInstallation, usesPostgres } from '../support/installation.js';
import { startServer } from '../support/server.js';
import { addNote, addPhoto, addVisit, succeeded } from '../support/visits.js';

async function readFolder(folder) {
  const entries = await readdir(folder, { withFileTypes: true });
  const files = entries.filter((entry) => entry.isFile());
  return Promise.all(files.map(({ name }) => readFile(join(folder, name))));
}

/** Every file of the database but PostgreSQL's log, which no client can erase. */
async function readPostgresFiles(db) {
  await sql`checkpoint`.execute(db);
  const { rows } = await sql`
    select pg_read_binary_file(folder || name, 0, 1000000000, true) as bytes
    from (
      select 'base/' || oid || '/' as folder from pg_database
      where datname = current_database()
    ) as own, pg_ls_dir(folder) as name`.execute(db);
  return rows.map(({ bytes }) => bytes).filter(Boolean);
}

/** Which of these words can be read in the database's files. */
async function readable({ app, dataDir }, words) {
  const files = await (app.config.DATABASE_URL
    ? readPostgresFiles(app.db)
    : readFolder(dataDir));
  return words.filter((word) => files.some((file) => file.includes(word)));
}

const isErasing = ({ app }) =>
  app.db.selectFrom('erasures').select('id').executeTakeFirst();

async function untilErased(server) {
  while (await isErasing(server)) await setTimeout(20);
}

/**
 * SQLite has erased by the time of the reply. On PostgreSQL another test's
 * transaction can put it off, and a slow rewrite earns a rest, which a new
 * eraser has no need of.
 */
async function deleteAndErase(server, client, path) {
  await succeeded(client.delete(path));
  while (usesPostgres && (await isErasing(server))) {
    await createEraser(server.app.db)();
    await setTimeout(20);
  }
}

async function start(t, settings) {
  const server = await startServer(settings);
  t.after(server.stop);
  return server;
}

/** Notes that grow among a neighbor's, so that the database moves them about. */
async function writeAmong(visits, rounds) {
  const notes = [];
  for (let round = 0; round < rounds; round += 1) {
    const writeOne = async ([client, visit, word], place) => {
      const text = `${word} ${'and so on '.repeat((round * 7 + place) % 23)}`;
      const { id } = await addNote(client, visit, { text });
      notes[round * visits.length + place] = [client, visit, id, word];
    };
    await Promise.all(visits.map(writeOne));
    const [client, visit, id, word] = notes[(round * 13) % notes.length];
    await succeeded(
      client.patch(`/visits/${visit.id}/entries/${id}`, {
        text: `${word} ${'at more length '.repeat(30)}`,
      })
    );
  }
}

const photoFiles = ({ app }, { mediaKey }) =>
  Promise.all(fileNamesOf(mediaKey).map((name) => app.media.get(name)));

test('a deleted entry, with its earlier wording and its photo, leaves the files', async (t) => {
  const server = await start(t);
  const student = await server.signUp();
  const visit = await addVisit(student);
  await addNote(student, visit, { text: 'still-wanted' });
  const photo = await addPhoto(student, visit);
  const path = `/visits/${visit.id}/entries/${photo.id}`;
  await succeeded(student.patch(path, { text: 'first-caption' }));
  await succeeded(student.patch(path, { text: 'second-caption' }));
  const words = ['still-wanted', 'first-caption', 'second-caption'];
  assert.deepEqual(await readable(server, words), words);

  await deleteAndErase(server, student, path);
  assert.deepEqual(await readable(server, words), ['still-wanted']);
  assert.deepEqual(await photoFiles(server, photo), [null, null]);
});

test('a deleted visit leaves the files, wherever its notes have lain', async (t) => {
  const server = await start(t);
  const [student, neighbor] = [await server.signUp(), await server.signUp()];
  const [visit, kept] = [await addVisit(student), await addVisit(neighbor)];
  const photo = await addPhoto(student, visit);
  await writeAmong(
    [
      [student, visit, 'deleted-words'],
      [neighbor, kept, 'kept-words'],
    ],
    150
  );

  await deleteAndErase(server, student, `/visits/${visit.id}`);
  const words = ['deleted-words', 'kept-words'];
  assert.deepEqual(await readable(server, words), ['kept-words']);
  assert.deepEqual(await photoFiles(server, photo), [null, null]);
});

test('a deleted parent, and then the last student, leave the files and the planner’s samples', async (t) => {
  const server = await start(t);
  const { db } = server.app;
  const student = await server.signUp({ displayName: 'Student-name' });
  const parent = await server.signUp({
    role: 'parent',
    displayName: 'Parent-name',
  });
  await linkFamily(parent, student);
  const visit = await addVisit(student);

  async function tracesOf(user) {
    const text = randomUUID();
    await addNote(user, visit, { text });
    const { passwordHash, displayName } = await db
      .selectFrom('users')
      .selectAll()
      .where('id', '=', user.id)
      .executeTakeFirst();
    return [user.email, passwordHash, displayName, text];
  }
  const [ofParent, ofStudent] = [
    await tracesOf(parent),
    await tracesOf(student),
  ];
  const photo = await addPhoto(student, visit);
  const words = [...ofParent, ...ofStudent];
  if (usesPostgres) await sql`analyze users, records`.execute(db);
  assert.deepEqual(await readable(server, words), words);

  await deleteAndErase(server, parent, '/me');
  assert.deepEqual(await readable(server, words), ofStudent);
  await deleteAndErase(server, student, '/me');
  assert.deepEqual(await readable(server, words), []);
  assert.deepEqual(await photoFiles(server, photo), [null, null]);
});

test('a deletion during a backup’s snapshot is erased once that ends', async (t) => {
  const server = await start(t);
  const student = await server.signUp();
  const visit = await addVisit(student);
  await addNote(student, visit, { text: 'deleted-words' });

  const other = await connect(server.app.config);
  const begin = other.startTransaction();
  const snapshot = await (
    usesPostgres ? begin.setIsolationLevel('repeatable read') : begin
  ).execute();
  await snapshot.selectFrom('users').select('id').execute();
  await succeeded(student.delete(`/visits/${visit.id}`));
  assert.ok(await isErasing(server));
  await snapshot.commit().execute();
  await other.destroy();

  await untilErased(server);
  assert.deepEqual(await readable(server, ['deleted-words']), []);
});

test('what release 0.1.0 left in its file is erased at the first start', async (t) => {
  const { settings, remove } = await createInstallation({ embedded: true });
  const released = new URL('../releases/0.1.0/server', import.meta.url);
  await cp(released, settings.DATA_DIR, { recursive: true });
  const file = new Database(join(settings.DATA_DIR, 'tracker.sqlite'));
  file.exec(`create table gone as select 'left-behind'; drop table gone`);
  file.close();
  const before = await readFolder(settings.DATA_DIR);
  assert.ok(before.some((bytes) => bytes.includes('left-behind')));

  const server = await start(t, settings);
  t.after(remove);
  await untilErased(server);
  assert.deepEqual(await readable(server, ['left-behind']), []);
});

test('a slow rewrite earns a rest, and the erasure waits for its end', async (t) => {
  const app = { db: await connect({}, IN_MEMORY) };
  t.after(() => app.db.destroy());
  let clock = 0;
  t.mock.method(performance, 'now', () => (clock += 2000));
  const eraseDeleted = createEraser(app.db);
  async function isPutOff() {
    await app.db.insertInto('erasures').values({ id: randomUUID() }).execute();
    await eraseDeleted();
    return Boolean(await isErasing({ app }));
  }

  assert.deepEqual([await isPutOff(), await isPutOff()], [false, true]);
  clock += 2000 * 1000;
  assert.equal(await isPutOff(), false);
});

test('a photo that arrives as its account is deleted is not kept', async (t) => {
  const server = await start(t);
  const student = await server.signUp();
  const { media } = server.app;
  const { put } = media;
  const names = [];
  let deleting;
  t.mock.method(media, 'put', async (name, bytes) => {
    names.push(name);
    await (deleting ??= succeeded(student.delete('/me')));
    return put(name, bytes);
  });

  assert.equal((await student.upload()).status, 401);
  assert.deepEqual(await Promise.all(names.map(media.get)), [null, null]);
});
