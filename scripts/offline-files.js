import { createHash } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { join, relative, sep } from 'node:path';
import { filesUnder, ROOT } from './steps.js';

const NEEDED_TO_OPEN =
  /^(_expo\/|assets\/|index\.html|manifest\.json|icon-|favicon)/;

/** Tells a build's service worker which files to keep, and which build it is. */
export function listOfflineFiles(build) {
  const pathOf = (file) => join(ROOT, build, file);
  const files = filesUnder([build])
    .map((file) => relative(build, file).replaceAll(sep, '/'))
    .filter((file) => NEEDED_TO_OPEN.test(file));
  const hash = createHash('sha256');
  for (const file of files) hash.update(readFileSync(pathOf(file)));

  const listing = {
    version: hash.digest('hex'),
    files: files.map((file) => `/app/${file}`),
  };
  const worker = pathOf('service-worker.js');
  writeFileSync(
    worker,
    `const BUILD = ${JSON.stringify(listing)};\n${readFileSync(worker)}`
  );
}
