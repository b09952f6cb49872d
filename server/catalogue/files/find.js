import { createReadStream } from 'node:fs';
import { readdir, stat } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import { pipeline } from 'node:stream';
import { crc32, createGunzip } from 'node:zlib';
import yauzl from 'yauzl';

const DATA_FILE = /\.(csv|tsv|txt|xlsx|zip|csv\.gz)$/i;
// Hidden files, Excel's lock files and the Mac's folder in a zip.
const LITTER = /(^|[\\/])(\.|~\$|__MACOSX|node_modules)/;

const isDataFile = (name) => DATA_FILE.test(name) && !LITTER.test(name);

/** The data files in a folder and those below it, or the one file named. */
export async function findFiles(location) {
  const isFolder = (await stat(location)).isDirectory();
  const folder = isFolder ? location : dirname(location);
  const names = isFolder
    ? (await readdir(folder, { recursive: true })).filter(isDataFile).sort()
    : [basename(location)];
  const files = await Promise.all(
    names.map(async (name) => {
      const path = join(folder, name);
      const stats = await stat(path);
      return (
        stats.isFile() && {
          name,
          path,
          size: stats.size,
          modified: stats.mtimeMs,
        }
      );
    })
  );
  return files.filter(Boolean);
}

/** What a file holds, each as `{name, size, modified, open()}`. */
export async function* contentsOf(file) {
  if (/\.zip$/i.test(file.name)) {
    yield* zipMembers(file);
  } else if (/\.gz$/i.test(file.name)) {
    yield {
      ...file,
      open: () => gunzipped(file.path),
    };
  } else {
    yield { ...file, open: () => createReadStream(file.path) };
  }
}

// An error reaches whoever reads the stream.
const gunzipped = (path) =>
  pipeline(createReadStream(path), createGunzip(), () => {});

async function* zipMembers(file) {
  const zip = await yauzl.openPromise(file.path).catch((cause) => {
    throw new Error('it is cut short, or is not a zip file', { cause });
  });
  for await (const entry of zip.eachEntry()) {
    if (!isDataFile(entry.fileName)) continue;
    yield {
      name: `${file.name}/${entry.fileName}`,
      size: entry.uncompressedSize,
      modified: entry.getLastModDate().getTime(),
      open: () => verifiedBytes(zip, entry),
    };
  }
}

// yauzl leaves the checksum to its caller.
async function* verifiedBytes(zip, entry) {
  let checksum = 0;
  for await (const chunk of await zip.openReadStreamPromise(entry)) {
    checksum = crc32(chunk, checksum);
    yield chunk;
  }
  if (checksum !== entry.crc32)
    throw new Error('it is damaged: its checksum is wrong');
}
