// The part of expo-file-system that the app uses, on real files.
import fs from 'node:fs';
import { join } from 'node:path';
import { disk } from './disk';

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
    return new Directory(disk.root);
  },
};
