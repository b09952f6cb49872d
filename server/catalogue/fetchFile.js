// Fetches one address, and again if the connection drops or the server is busy.
import { createWriteStream } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { basename, dirname, join } from 'node:path';
import { text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { setTimeout as pause } from 'node:timers/promises';
import yauzl from 'yauzl';

const { version } = createRequire(import.meta.url)('../../package.json');
const HEADERS = { 'user-agent': `CollegeVisitTracker/${version}` };

const ATTEMPTS = 3;
const STALL_MS = 20_000;
const RETRY_MS = 1000;
const DROPPED = ['ECONNRESET', 'EPIPE', 'UND_ERR_SOCKET'];

const failure = (message, traits) => Object.assign(new Error(message), traits);

// No network at all, or a silent server, would only hold up the start for longer.
const isWorthRetrying = ({ status, hadBegun, cause }) =>
  status >= 500 || status === 429 || hadBegun || DROPPED.includes(cause?.code);

async function attempt(url, consume, { onProgress, stallMs = STALL_MS }) {
  const controller = new AbortController();
  let received = 0;
  const stall = setTimeout(() => {
    const hadBegun = received > 0;
    controller.abort(failure('the server stopped answering', { hadBegun }));
  }, stallMs);
  try {
    const { ok, status, headers, body } = await fetch(url, {
      headers: HEADERS,
      signal: controller.signal,
    });
    if (!ok) throw failure(`the server answered ${status}`, { status });

    const total = Number(headers.get('content-length'));
    async function* counted() {
      for await (const chunk of body ?? []) {
        stall.refresh();
        received += chunk.length;
        onProgress?.({ received, total });
        yield chunk;
      }
    }
    return await consume(counted());
  } finally {
    clearTimeout(stall);
    controller.abort();
  }
}

async function fetchWithRetries(url, consume, options) {
  for (let attempts = 1; ; attempts += 1) {
    try {
      return await attempt(url, consume, options);
    } catch (error) {
      if (attempts === ATTEMPTS || !isWorthRetrying(error)) throw error;
      await pause((options.retryMs ?? RETRY_MS) * attempts);
    }
  }
}

export const fetchPage = (url, { stallMs, retryMs }) =>
  fetchWithRetries(url, text, { stallMs, retryMs });

async function checkZip(path) {
  const zip = await yauzl.openPromise(path).catch(() => {
    throw failure('what came is not a whole zip file', { isNoZip: true });
  });
  zip.close();
}

/** Leaves a whole file at `path`, or nothing. */
export async function fetchFile(url, path, options) {
  const partial = join(dirname(path), `.${basename(path)}.${process.pid}`);
  const save = (chunks) => pipeline(chunks, createWriteStream(partial));
  try {
    await fetchWithRetries(url, save, options);
    if (path.endsWith('.zip')) await checkZip(partial);
    await rename(partial, path);
  } finally {
    await rm(partial, { force: true });
  }
}
