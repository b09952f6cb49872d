// Writes what this release stores to __tests__/releases/<version>, for later
// releases to open: a server's files, its backup, and a phone's storage.
//   node --import=./__tests__/support/registerAlias.js scripts/sample-stored-formats.js 0.2.0
import { cp, mkdir, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import Database from 'better-sqlite3';
import { createPhone } from '../__tests__/support/device.js';
import { linkFamily } from '../__tests__/support/family.js';
import { createInstallation } from '../__tests__/support/installation.js';
import {
  fillAccount,
  queueOffline,
} from '../__tests__/support/releaseStory.js';
import {
  runCli,
  signUpAt,
  spawnServer,
} from '../__tests__/support/serverProcess.js';
import { succeeded } from '../__tests__/support/visits.js';
import { DATABASES, ON_DEVICE } from '../constants/StoredKeys.js';
import { openDeviceCopy } from '../lib/catalogue/deviceCopy.js';

const [version] = process.argv.slice(2);
if (!/^\d+\.\d+\.\d+$/.test(version)) {
  throw new Error('Name the release that is being prepared, such as 0.2.0.');
}
const target = join('__tests__/releases', version);

/** As lib/device/storage/database.js lays out `{collection: {key: json}}`. */
function writeDatabase(name, rows) {
  const sqlite = new Database(join(target, 'phone', `${name}.sqlite`));
  sqlite.exec(
    'CREATE TABLE stored (collection TEXT NOT NULL, key TEXT NOT NULL, value TEXT NOT NULL, PRIMARY KEY (collection, key))'
  );
  const insert = sqlite.prepare('INSERT INTO stored VALUES (?, ?, ?)');
  for (const [collection, values] of Object.entries(rows)) {
    for (const entry of Object.entries(values)) insert.run(collection, entry);
  }
  sqlite.close();
}

/** The device's own database: who is signed in, and the catalogue. */
async function deviceRows(url, student) {
  const { app, rows, kill } = await createPhone(url, student);
  await (await openDeviceCopy(app.database, () => {})).refresh(app.api);
  kill();
  return {
    [ON_DEVICE.catalogue]: rows[ON_DEVICE.catalogue],
    [ON_DEVICE.account]: { user: JSON.stringify(await app.api.get('/me')) },
    [ON_DEVICE.preferences]: { hasSignedIn: 'true' },
  };
}

async function writePhone(phone, device) {
  const { id } = phone.user;
  for (const [name, bytes] of phone.files) {
    const path = join(target, 'phone', 'photos', id, name);
    await mkdir(dirname(path), { recursive: true });
    await writeFile(path, bytes);
  }
  writeDatabase(DATABASES.account(id), phone.rows);
  writeDatabase(DATABASES.device, device);
}

const { settings, remove } = await createInstallation({ embedded: true });
const server = await spawnServer(settings);
try {
  const student = await signUpAt(server.url);
  const parent = await signUpAt(server.url, 'parent');
  await linkFamily(parent, student);
  const phone = await createPhone(server.url, student);
  const liveVisitId = await fillAccount({ phone, student, parent });
  const { changes } = await succeeded(student.get('/sync'));
  const queued = await queueOffline(phone, liveVisitId);
  phone.kill();

  await rm(target, { recursive: true, force: true });
  await writePhone(phone, await deviceRows(server.url, student));
  const contents = {
    student: { id: student.id, ...student.credentials },
    parent: parent.credentials,
    liveVisitId,
    queued,
    changes,
  };
  await writeFile(
    join(target, 'contents.json'),
    `${JSON.stringify(contents, null, 2)}\n`
  );
} finally {
  await server.stop();
}
await runCli(settings, 'backup', join(target, 'backup'));
await cp(settings.DATA_DIR, join(target, 'server'), { recursive: true });
await remove();
console.log(`Wrote ${target}.`);
