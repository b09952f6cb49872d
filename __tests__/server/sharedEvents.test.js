import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { describe, test } from 'node:test';
import { createSharedEvents } from '../../server/db/sharedEvents.js';
import { createInstallation, usesPostgres } from '../support/installation.js';

const QUICKLY = { checkEveryMs: 20, timeoutMs: 3000 };

/** Stands between a listener and PostgreSQL, to fail as a network does. */
async function startRelay(databaseUrl) {
  const url = new URL(databaseUrl);
  const { port, hostname } = url;
  const links = [];
  let spoilsListen = false;

  const relay = createServer((near) => {
    const far = connect(port, hostname);
    const link = { sockets: [near, far], isSilent: false };
    links.push(link);
    for (const socket of link.sockets) socket.on('error', () => {});
    far.on('data', (bytes) => link.isSilent || near.write(bytes));
    near.on('close', () => far.destroy());
    near.on('data', (bytes) => {
      if (spoilsListen && bytes.includes('LISTEN')) {
        spoilsListen = false;
        bytes.write('NETSIL', bytes.indexOf('LISTEN'));
      }
      if (!link.isSilent) far.write(bytes);
    });
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  url.port = relay.address().port;

  const cut = () =>
    links.flatMap(({ sockets }) => sockets).forEach((end) => end.destroy());
  return {
    url: url.href,
    fallSilent: () => links.forEach((link) => (link.isSilent = true)),
    failNextListen() {
      spoilsListen = true;
      cut();
    },
    close() {
      cut();
      relay.close();
    },
  };
}

const heardBy = (events, accountId) =>
  new Promise((resolve) => events.subscribe(accountId, resolve));

describe('a process’s listener', { skip: !usesPostgres }, () => {
  for (const [fault, name] of [
    ['fallSilent', 'its connection falls silent'],
    ['failNextListen', 'a LISTEN fails'],
  ]) {
    test(`hears and is heard after ${name}`, { timeout: 60_000 }, async (t) => {
      const { settings, remove } = await createInstallation();
      const relay = await startRelay(settings.DATABASE_URL);
      const steady = await createSharedEvents(settings.DATABASE_URL);
      const shaky = await createSharedEvents(relay.url, QUICKLY);
      t.after(async () => {
        await Promise.all([steady.close(), shaky.close()]);
        relay.close();
        await remove();
      });

      const missed = [heardBy(shaky, 'incoming'), heardBy(steady, 'outgoing')];
      relay[fault]();
      steady.publish('incoming');
      shaky.publish('outgoing');
      await Promise.all(missed);

      const later = heardBy(shaky, 'later');
      steady.publish('later');
      await later;
    });
  }
});
