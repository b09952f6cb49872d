import { once } from 'node:events';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { PINNED_FILES } from '../../server/catalogue/downloads.js';
import { importCatalogue, loadAtStart } from '../../server/catalogue/load.js';
import { createCatalogue } from '../../server/catalogue/service.js';
import { connect } from '../../server/db/connect.js';
import { scratchFolder } from './federalFiles.js';

/**
 * A loopback stand-in for the department's sites, with the pinned files pointed at
 * it. `replies` holds a body or a handler by name; Scorecard's page is `data/`.
 */
export async function startSite(t, replies) {
  const requests = [];
  const agents = new Set();
  const server = createServer((request, response) => {
    const name = request.url.slice(1);
    const reply = replies[name];
    requests.push(name);
    agents.add(request.headers['user-agent']);
    if (typeof reply === 'function') return reply(response);
    response.writeHead(reply ? 200 : 404).end(reply);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  t.after(() => server.close().closeAllConnections());
  const from = `http://127.0.0.1:${server.address().port}/`;
  const files = PINNED_FILES.map((file) => ({
    ...file,
    from,
    listedAt: file.listedAt && `${from}data/`,
  }));
  return { files, requests, agents };
}

/** A server's database and data folder. `start` and `importFrom` resolve to what was said. */
export async function installation(t, replies = {}) {
  const config = { DATA_DIR: await scratchFolder(t) };
  const db = await connect(config);
  t.after(() => db.destroy());
  const { files, ...site } = await startSite(t, replies);
  const { current } = createCatalogue(db);

  async function run(action, settings, more) {
    const lines = [];
    await action(
      db,
      { ...config, ...settings },
      {
        files,
        sharedFolder: join(config.DATA_DIR, 'absent'),
        say: (line) => lines.push(line),
        onProgress() {},
        retryMs: 1,
        ...more,
      }
    );
    return lines.join('\n');
  }
  return {
    ...site,
    db,
    current,
    firstCollege: async () => (await current()).college('900001'),
    start: (settings, more) => run(loadAtStart, settings, more),
    importFrom: (folder, more) => run(importCatalogue, {}, { folder, ...more }),
  };
}
