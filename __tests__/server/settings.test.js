import assert from 'node:assert/strict';
import { once } from 'node:events';
import { open, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { test } from 'node:test';
import { createInstallation } from '../support/installation.js';
import { startServer } from '../support/server.js';
import { runCli } from '../support/serverProcess.js';
import { addPhoto, addVisit } from '../support/visits.js';

test('a wrong setting stops the server, and is named', async (t) => {
  const { settings, remove } = await createInstallation({ embedded: true });
  t.after(remove);
  const refuses = (wrong, stderr) =>
    assert.rejects(runCli({ ...settings, ...wrong }, 'serve'), { stderr });

  const file = join(settings.DATA_DIR, 'file');
  await writeFile(file, '');
  await refuses({ DATA_DIR: file }, /DATA_DIR .*must be a folder/);
  await refuses({ DATABASE_URL: 'mysql://db' }, /DATABASE_URL.*postgres:/);

  const noBuckets = createServer((_, reply) => reply.writeHead(404).end());
  await once(noBuckets.listen(0, '127.0.0.1').unref(), 'listening');
  const host = `127.0.0.1:${noBuckets.address().port}`;
  await refuses({ S3_BUCKET_URL: `http://${host}/a` }, /S3_BUCKET_URL.*404/);

  noBuckets.close();
  await refuses(
    { DATABASE_URL: `postgres://user:secret@${host}/tracker` },
    /^(?!.*secret).*DATABASE_URL.*ECONNREFUSED/
  );
});

test('storage that cannot be written to stops the server, and is named', async (t) => {
  const { settings, remove } = await createInstallation({ embedded: true });
  t.after(remove);
  const refuses = (stderr) =>
    assert.rejects(runCli(settings, 'serve'), { stderr });

  await writeFile(join(settings.DATA_DIR, 'media'), '');
  await refuses(/store photos in DATA_DIR.*media/);

  // Root ignores a file's mode. This byte of its header binds every user.
  const WRITE_VERSION_AT = 18;
  const file = await open(join(settings.DATA_DIR, 'tracker.sqlite'), 'r+');
  await file.write(Buffer.of(3), 0, 1, WRITE_VERSION_AT);
  await file.close();
  await refuses(/Can’t write to .*tracker\.sqlite/);
});

test('a backup that cannot find the photos does not pass for whole', async (t) => {
  const server = await startServer({ DATABASE_URL: '', S3_BUCKET_URL: '' });
  t.after(server.stop);
  const student = await server.signUp();
  await addPhoto(student, await addVisit(student));
  await rm(join(server.dataDir, 'media'), { recursive: true });

  await assert.rejects(
    runCli(
      { DATA_DIR: server.dataDir },
      'backup',
      join(server.dataDir, 'copy')
    ),
    { stdout: /Backed up 1 account/, stderr: /lacks 1 photo/ }
  );
  const { stdout } = await runCli(
    { DATA_DIR: join(server.dataDir, 'restored') },
    'restore',
    join(server.dataDir, 'copy')
  );
  assert.match(stdout, /backup lacked 1 photo/);
});
