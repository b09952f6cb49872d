import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readdir, readFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { formatNumber } from '../../core/format.js';
import { CatalogueError } from './CatalogueError.js';
import { downloadMissing, PINNED_FILES, setAside } from './downloads.js';
import { findFiles } from './files/find.js';
import { collectingOften } from './memory.js';
import { readOrigin, storeCatalogue } from './store.js';

const ROOT = fileURLToPath(new URL('../..', import.meta.url));
const IMPORTER_CODE = [
  'server/catalogue',
  'core/catalogue',
  'core/majors',
  'core/search',
  'core/profile',
];
const LOAD_NOTHING = 'none';

const DEFAULTS = {
  sharedFolder: join(ROOT, '../shared/catalogue'),
  files: PINNED_FILES,
  say: console.log,
};

const downloadFolder = (config) => join(config.DATA_DIR, 'catalogue');

function configuredFolder(config, sharedFolder) {
  if (config.CATALOGUE_DIR && config.CATALOGUE_DIR !== LOAD_NOTHING)
    return resolve(config.CATALOGUE_DIR);
  return existsSync(sharedFolder) ? sharedFolder : downloadFolder(config);
}

/** Changes when the files do, or the code that imports them. */
async function fingerprintOf(folder) {
  const hash = createHash('sha256');
  // A folder that can't be listed is reported by the import.
  hash.update(JSON.stringify(await findFiles(folder).catch(() => null)));
  for (const code of IMPORTER_CODE) {
    const names = await readdir(join(ROOT, code), { recursive: true });
    for (const name of names.filter((name) => /\.js(on)?$/.test(name)).sort()) {
      hash.update(await readFile(join(ROOT, code, name)));
    }
  }
  return hash.digest('hex');
}

async function fetchOfficialFiles(folder, { files, say, ...options }) {
  const failures = await downloadMissing(files, folder, options);
  if (failures.length === 0) return;
  const advice = [
    ...failures,
    `The next start tries again. Or save these in ${folder} yourself:`,
    ...files.map(
      ({ from, name, listedAt }) =>
        `  ${from}${name}${listedAt ? `, or the newest from ${listedAt}` : ''}`
    ),
  ].join('\n');
  if ((await findFiles(folder)).length === 0) throw new CatalogueError(advice);
  say(advice);
}

async function importFolder(db, origin, { say, allowLoss }) {
  say(`Importing the college catalogue from ${origin.folder}`);
  // Most starts import nothing, and are quicker without the file readers.
  const { buildCatalogue } = await import('./build.js');
  const catalogue = await buildCatalogue(origin.folder);
  const { meta, notes } = await storeCatalogue(db, catalogue, origin, {
    allowLoss,
  });
  for (const note of [...catalogue.notes, ...notes]) say(`  ${note}`);
  say(`Imported ${formatNumber(meta.count)} open colleges.`);
}

/** A bad download costs only its own figures. Throws `error` unless that is its cause. */
async function doWithout(error, folder, { files, say }) {
  const [name] = error.file?.split('/') ?? [];
  const file = name && (await setAside(files, folder, name));
  if (!file || file.required) throw error;
  say(
    `${error.message} Going on without it: the next start downloads it again.`
  );
}

/** Imports from `folder`, or else from where the settings say. */
export async function importCatalogue(
  db,
  config,
  { folder: named, ...given } = {}
) {
  const options = { ...DEFAULTS, ...given };
  const configured = configuredFolder(config, options.sharedFolder);
  const folder = named ? resolve(named) : configured;
  const isDownloaded = !named && folder === downloadFolder(config);
  if (isDownloaded) await fetchOfficialFiles(folder, options);

  for (;;) {
    const fingerprint = await fingerprintOf(folder);
    if (fingerprint === options.unlessFingerprint) return;
    try {
      return await collectingOften(() =>
        importFolder(db, { configured, folder, fingerprint }, options)
      );
    } catch (error) {
      if (!isDownloaded) throw error;
      await doWithout(error, folder, options);
    }
  }
}

/** Imports unless that is already done. A failure is told, and stops nothing. */
export async function loadAtStart(db, config, given = {}) {
  if (config.CATALOGUE_DIR === LOAD_NOTHING) return;
  const { sharedFolder, say } = { ...DEFAULTS, ...given };
  const origin = await readOrigin(db);

  // A folder imported by hand stands until CATALOGUE_DIR names another.
  const configured = configuredFolder(config, sharedFolder);
  const settingChanged =
    config.CATALOGUE_DIR && origin?.configured !== configured;
  const elsewhere = origin && !settingChanged && origin.folder !== configured;
  const folder =
    elsewhere && origin.folder !== downloadFolder(config)
      ? origin.folder
      : undefined;
  if (folder && !existsSync(folder)) return;

  try {
    await importCatalogue(db, config, {
      ...given,
      folder,
      unlessFingerprint: origin?.fingerprint,
    });
  } catch (error) {
    if (!(error instanceof CatalogueError)) throw error;
    say(error.message);
    say(
      origin
        ? 'The catalogue stays as it was.'
        : 'Meanwhile the app shows a sample of invented colleges.'
    );
  }
}
