import { mkdir, open, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

// A store keeps named files: put, get (null if absent) and remove.

export function folderStore(folder) {
  return {
    async put(name, bytes) {
      await mkdir(folder, { recursive: true, mode: 0o700 });
      await writeFile(join(folder, name), bytes, { flush: true });
      // A new file survives a power cut only once its folder is synced too.
      if (process.platform === 'win32') return;
      const handle = await open(folder);
      await handle.sync().finally(() => handle.close());
    },
    get: (name) =>
      readFile(join(folder, name)).catch((error) => {
        if (error.code === 'ENOENT') return null;
        throw error;
      }),
    remove: (name) => rm(join(folder, name), { force: true }),
  };
}

export function memoryStore() {
  const files = new Map();
  return {
    put: async (name, bytes) => void files.set(name, bytes),
    get: async (name) => files.get(name) ?? null,
    remove: async (name) => void files.delete(name),
  };
}
