// The part of expo-file-system that the app uses, on real files.
import fs from 'node:fs';
import { basename, join } from 'node:path';
import { disk } from './disk';
import { nodeGlobals } from './node';
import { system } from './system';

export const UploadType = { MULTIPART: 1 };

class Entry {
  constructor(...parts) {
    this.path = join(
      ...parts.map((part) => part.path ?? part.replace('file://', ''))
    );
  }
  get uri() {
    return `file://${this.path}`;
  }
  get exists() {
    return fs.existsSync(this.path);
  }
  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

export class Directory extends Entry {
  create({ intermediates } = {}) {
    fs.mkdirSync(this.path, { recursive: intermediates });
  }
  list() {
    return fs.readdirSync(this.path).map((name) => ({ name }));
  }
}

export class File extends Entry {
  create({ overwrite } = {}) {
    fs.writeFileSync(this.path, '', { flag: overwrite ? 'w' : 'wx' });
  }
  write(content) {
    fs.writeFileSync(this.path, content);
  }
  async copy(target) {
    fs.copyFileSync(this.path, target.path);
  }
  async upload(url, { fieldName, mimeType, headers, sessionType, signal }) {
    system.uploadSessions.push(sessionType);
    const form = new nodeGlobals.FormData();
    const bytes = fs.readFileSync(this.path);
    const blob = new nodeGlobals.Blob([bytes], { type: mimeType });
    form.append(fieldName, blob, basename(this.path));
    const options = { method: 'POST', headers, body: form, signal };
    const reply = await nodeGlobals.fetch(url, options);
    // As iOS and some proxies spell them.
    const shouted = [...reply.headers].map(([name, value]) => [
      name.toUpperCase(),
      value,
    ]);
    return {
      status: reply.status,
      headers: Object.fromEntries(shouted),
      body: await reply.text(),
    };
  }
  static async downloadFileAsync(url, file, { headers }) {
    const reply = await nodeGlobals.fetch(url, { headers });
    if (!reply.ok) throw new Error(`Unable to download: ${reply.status}.`);
    file.write(Buffer.from(await reply.arrayBuffer()));
    return file;
  }
  async move(target) {
    fs.renameSync(this.path, target.path);
    this.path = target.path;
  }
}

export const Paths = {
  get document() {
    return new Directory(disk.root);
  },
  get cache() {
    return new Directory(disk.root, 'cache');
  },
};
