import { phoneState } from '../phoneState';

/** `files` maps each uri to its bytes. */
export const fileDisk = () => phoneState('files', () => ({ files: new Map(), folders: new Set() }));

const uriOf = ([first, ...rest]) =>
  [(first.uri ?? first).replace(/\/$/, ''), ...rest.map(encodeURIComponent)].join('/');

class Entry {
  constructor(...parts) {
    this.uri = uriOf(parts);
  }

  get name() {
    return decodeURIComponent(this.uri.split('/').pop());
  }
}

export class Directory extends Entry {
  get exists() {
    return fileDisk().folders.has(this.uri) || Object.values(Paths).some(({ uri }) => uri === this.uri);
  }

  create({ idempotent } = {}) {
    if (this.exists && !idempotent) throw new Error('Destination already exists');
    fileDisk().folders.add(this.uri);
  }

  list() {
    if (!this.exists) throw new Error('The folder does not exist');
    return [...fileDisk().files.keys()].filter((uri) => uri.startsWith(`${this.uri}/`)).map((uri) => new File(uri));
  }
}

export class File extends Entry {
  /** Gives the file that a test left in the `picked` slot, or else is cancelled. */
  static async pickFileAsync() {
    const picked = phoneState('picked', () => []).shift();
    if (!picked) return { result: null, canceled: true };
    const file = new File(Paths.cache, picked.name);
    file.write(picked.buffer);
    return { result: file, canceled: false };
  }

  get size() {
    return fileDisk().files.get(this.uri)?.length ?? 0;
  }

  async arrayBuffer() {
    return (await this.bytes()).buffer;
  }

  get exists() {
    return fileDisk().files.has(this.uri);
  }

  write(bytes) {
    if (!new Directory(this.uri.replace(/\/[^/]*$/, '')).exists) throw new Error('The folder does not exist');
    fileDisk().files.set(this.uri, new Uint8Array(Buffer.from(bytes)));
  }

  async bytes() {
    if (!this.exists) throw new Error('The file does not exist');
    return fileDisk().files.get(this.uri);
  }

  async copy(destination, { overwrite } = {}) {
    if (destination.exists && !overwrite) throw new Error('Destination already exists');
    destination.write(await this.bytes());
  }

  async move(destination, options) {
    await this.copy(destination, options);
    this.delete();
    this.uri = destination.uri;
  }

  delete() {
    if (!fileDisk().files.delete(this.uri)) throw new Error('The file does not exist');
  }
}

export const Paths = { document: new Directory('file:///documents'), cache: new Directory('file:///cache') };
