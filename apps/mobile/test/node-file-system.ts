// The part of expo-file-system that the app uses, over real files in Node. A URI is a plain path.
import { existsSync, mkdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

export const Paths = { cache: undefined };

class Entry {
  constructor(...parts) {
    this.uri = path.join(...parts.map((part) => part.uri ?? part));
  }

  get exists() {
    return existsSync(this.uri);
  }

  delete() {
    rmSync(this.uri, { recursive: true });
  }
}

export class Directory extends Entry {}

export class File extends Entry {
  get size() {
    return statSync(this.uri).size;
  }

  create({ intermediates, overwrite }) {
    if (intermediates) mkdirSync(path.dirname(this.uri), { recursive: true });
    writeFileSync(this.uri, '', { flag: overwrite ? 'w' : 'wx' });
  }

  write(text) {
    writeFileSync(this.uri, text);
  }

  async text() {
    return readFileSync(this.uri, 'utf8');
  }
}
