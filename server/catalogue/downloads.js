import { createWriteStream, existsSync } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import yauzl from 'yauzl';

export const SCORECARD_PAGE = 'https://collegescorecard.ed.gov/data/';
const SCORECARD = 'https://ed-public-download.scorecard.network/downloads/';
const IPEDS = 'https://nces.ed.gov/ipeds/complete-data-files/';
const EADA = 'https://ope.ed.gov/athletics/api/dataFiles/file?fileName=';

/** The official files. Each is saved under its name, which gives its year. */
export const PINNED_FILES = [
  {
    from: SCORECARD,
    name: 'Most-Recent-Cohorts-Institution_11022026.zip',
    required: true,
  },
  { from: IPEDS, name: 'HD2024.zip' },
  { from: IPEDS, name: 'IC2024.zip' },
  { from: IPEDS, name: 'COST1_2024.zip' },
  { from: IPEDS, name: 'ADM2024.zip' },
  { from: EADA, name: 'EADA_2024-2025.zip' },
];

const STALL_MS = 20_000;
const BAR_WIDTH = 24;

function drawProgress(
  { name, received, total, done },
  output = process.stdout
) {
  if (!output.isTTY && !done) return;
  const share = done ? 1 : Math.min(1, total ? received / total : 0);
  const bar = '#'.repeat(Math.round(share * BAR_WIDTH)).padEnd(BAR_WIDTH, '.');
  output.write(
    `\r[${bar}] ${(received / 1e6).toFixed(1)} MB ${name}${done ? '\n' : ''}`
  );
}

async function download({ from, name }, folder, { onProgress, stallMs }) {
  const partial = join(folder, `.${name}.${process.pid}`);
  const controller = new AbortController();
  const stall = setTimeout(
    () => controller.abort(new Error('the server stopped answering')),
    stallMs
  );
  try {
    const response = await fetch(from + name, { signal: controller.signal });
    if (!response.ok) throw new Error(`the server answered ${response.status}`);

    const total = Number(response.headers.get('content-length'));
    let received = 0;
    async function* counting(chunks) {
      for await (const chunk of chunks) {
        stall.refresh();
        received += chunk.length;
        onProgress({ name, received, total });
        yield chunk;
      }
    }
    await pipeline(response.body, counting, createWriteStream(partial));

    const zip = await yauzl.openPromise(partial).catch(() => {
      throw new Error('what came is not a whole zip file');
    });
    zip.close();
    await rename(partial, join(folder, name));
    onProgress({ name, received, done: true });
  } finally {
    clearTimeout(stall);
    controller.abort();
    await rm(partial, { force: true });
  }
}

/**
 * Downloads the files that `folder` lacks, and gives a message for each that
 * failed. It stops at a required one, without which the rest are no use.
 */
export async function downloadMissing(
  files,
  folder,
  { onProgress = drawProgress, stallMs = STALL_MS } = {}
) {
  await mkdir(folder, { recursive: true });
  const failures = [];
  for (const file of files) {
    if (existsSync(join(folder, file.name))) continue;
    try {
      await download(file, folder, { onProgress, stallMs });
    } catch (error) {
      const cause = error.cause?.message || error.message;
      failures.push(`Could not download ${file.from}${file.name}: ${cause}.`);
      if (file.required) break;
    }
  }
  return failures;
}
