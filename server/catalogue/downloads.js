import { mkdir, readdir, rename } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { fetchPage, fetchFile } from './fetchFile.js';
import { stampInName } from './files/names.js';

const SCORECARD = 'https://ed-public-download.scorecard.network/downloads/';
const SCORECARD_PAGE = 'https://collegescorecard.ed.gov/data/';
const IPEDS = 'https://nces.ed.gov/ipeds/complete-data-files/';
const CIP = 'https://nces.ed.gov/ipeds/cipcode/Files/';
const EADA = 'https://ope.ed.gov/athletics/api/dataFiles/file?fileName=';

/**
 * The official files. Each is saved under its name, which gives its year. Scorecard
 * renames its files at each release, and `listedAt` links to the current ones.
 */
export const PINNED_FILES = [
  {
    from: SCORECARD,
    name: 'Most-Recent-Cohorts-Institution_11022026.zip',
    listedAt: SCORECARD_PAGE,
    required: true,
  },
  { from: IPEDS, name: 'HD2024.zip' },
  { from: IPEDS, name: 'IC2024.zip' },
  { from: IPEDS, name: 'COST1_2024.zip' },
  { from: IPEDS, name: 'ADM2024.zip' },
  { from: IPEDS, name: 'C2024_A.zip' },
  { from: IPEDS, name: 'SFA2324.zip' },
  { from: IPEDS, name: 'DRVEF2024.zip' },
  { from: CIP, name: 'CIPCode2020.csv' },
  {
    from: SCORECARD,
    name: 'Most-Recent-Cohorts-Field-of-Study_06102026.zip',
    listedAt: SCORECARD_PAGE,
  },
  { from: EADA, name: 'EADA_2024-2025.zip' },
];

const BAR_WIDTH = 24;

function drawProgress({ name, received, total, done }) {
  if (!process.stdout.isTTY && !done) return;
  const share = done ? 1 : Math.min(1, total ? received / total : 0);
  const bar = '#'.repeat(Math.round(share * BAR_WIDTH)).padEnd(BAR_WIDTH, '.');
  process.stdout.write(
    `\r[${bar}] ${(received / 1e6).toFixed(1)} MB ${name}${done ? '\n' : ''}`
  );
}

const withoutStamp = (name) => name.replace(/_\d{8}\.zip$/i, '').toLowerCase();
const dateOf = (name) => stampInName(name)?.date ?? 0;

/** Whether `name` is the pinned file, or another release of it. */
const isReleaseOf = (file, name) =>
  withoutStamp(name) === withoutStamp(file.name);

// A page must not be able to send the server anywhere else.
const isOfficial = ({ hostname }, { from, listedAt }) =>
  hostname.endsWith('.gov') ||
  [from, listedAt].some((known) => new URL(known).hostname === hostname);

async function currentLink(file, options) {
  const page = await fetchPage(file.listedAt, options);
  const [newest] = page
    .split(/[\s"'<>=]/)
    .filter((word) => word.endsWith('.zip'))
    .map((link) => URL.parse(link, file.listedAt))
    .filter((url) => url && isOfficial(url, file))
    .map(({ href, pathname }) => ({ href, name: basename(pathname) }))
    .filter(({ name }) => isReleaseOf(file, name))
    .sort((a, b) => dateOf(b.name) - dateOf(a.name));
  if (!newest) throw new Error('it has no link to a current one');
  return newest;
}

const causeOf = (error) => error.cause?.message || error.message;

// A bucket answers 403 for a name that it lacks, and a site may answer with a page.
const isGone = ({ status, isNoZip }) =>
  [403, 404, 410].includes(status) || isNoZip;

async function download(file, folder, held, options) {
  async function save({ href, name }) {
    const { onProgress = drawProgress } = options;
    let latest;
    await fetchFile(href, join(folder, name), {
      ...options,
      onProgress: (progress) => onProgress((latest = { name, ...progress })),
    });
    onProgress({ ...latest, done: true });
  }

  try {
    await save({ href: file.from + file.name, name: file.name });
  } catch (gone) {
    if (!file.listedAt || !isGone(gone)) throw gone;
    try {
      const current = await currentLink(file, options);
      if (!held.includes(current.name)) await save(current);
    } catch (error) {
      throw new Error(
        `${causeOf(gone)}. Looked for it at ${file.listedAt}, but ${causeOf(error)}`
      );
    }
  }
}

/**
 * Downloads the files that `folder` lacks, and gives a message for each that
 * failed. It stops at a required one, without which the rest are no use.
 */
export async function downloadMissing(files, folder, options = {}) {
  await mkdir(folder, { recursive: true });
  const names = await readdir(folder);
  const failures = [];
  for (const file of files) {
    const held = names.filter((name) => isReleaseOf(file, name));
    if (held.some((name) => dateOf(name) >= dateOf(file.name))) continue;
    try {
      await download(file, folder, held, options);
    } catch (error) {
      failures.push(
        `Could not download ${file.from}${file.name}: ${causeOf(error)}.`
      );
      if (file.required && held.length === 0) break;
    }
  }
  return failures;
}

/**
 * Renames a download that can't be imported, so that the next start fetches it
 * again. Resolves to its pinned file, or undefined if `name` is no download.
 */
export async function setAside(files, folder, name) {
  const file = files.find((pinned) => isReleaseOf(pinned, name));
  if (file) await rename(join(folder, name), join(folder, `${name}.unusable`));
  return file;
}
