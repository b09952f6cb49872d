import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { connect, linkFamily, setLink } from '../support/family.js';
import {
  createInstallation,
  runOnPostgres,
  usesPostgres,
} from '../support/installation.js';
import { clientFor } from '../support/server.js';
import { signUpAt, spawnServer } from '../support/serverProcess.js';
import { addNote, addPhoto, addVisit } from '../support/visits.js';

describe(
  'two processes on one database and bucket',
  { skip: !usesPostgres },
  () => {
    let installation;
    let servers;

    before(async () => {
      installation = await createInstallation();
      const start = (name) =>
        spawnServer({
          ...installation.settings,
          DATA_DIR: `${installation.settings.DATA_DIR}/${name}`,
          LOG_LEVEL: 'silent',
        });
      servers = await Promise.all(['a', 'b'].map(start));
    });
    after(async () => {
      await Promise.all(servers.map(({ stop }) => stop()));
      await installation.remove();
    });

    /** The student writes to the first process. The parent has a socket on each. */
    async function sharedVisit() {
      const student = await signUpAt(servers[0].url);
      const parent = await signUpAt(servers[1].url, 'parent');
      const link = await linkFamily(parent, student);
      const visit = await addVisit(student);
      const sockets = await Promise.all(
        servers.map((server) => connect(server, `/live/${visit.id}`, parent))
      );
      for (const { next } of sockets)
        assert.equal((await next()).type, 'ready');
      return { student, parent, link, visit, sockets };
    }

    test('a photo posted to one reaches the other, and a revocation cuts both', async () => {
      const { student, parent, link, visit, sockets } = await sharedVisit();
      const { id, mediaKey } = await addPhoto(student, visit);
      for (const { next } of sockets) assert.equal((await next()).entry.id, id);
      assert.equal((await parent.get(`/media/${mediaKey}`)).status, 200);

      await setLink(student, link, 'revoked');
      for (const { next } of sockets) assert.ok((await next()).closed);
      for (const { url } of servers) {
        assert.equal(
          (await clientFor(url, parent.token).get(`/media/${mediaKey}`)).status,
          403
        );
      }
    });

    test('both outlive the loss of every database connection', async () => {
      const { student, visit, sockets } = await sharedVisit();
      await runOnPostgres(
        `SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = '${installation.name}'`
      );
      const { id } = await addNote(student, visit);
      for (const { next } of sockets) assert.equal((await next()).entry.id, id);
    });
  }
);
