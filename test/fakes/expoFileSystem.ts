import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** The space checks that adapters decode URIs. Each test file gets its own directory, and deletes it. */
export const CONTAINER_DIRECTORY = fs.mkdtempSync(path.join(tmpdir(), 'pijom container-'));

export const Paths = { document: path.join(CONTAINER_DIRECTORY, 'documents'), cache: CONTAINER_DIRECTORY };

export const FileMode = { ReadOnly: 'r', Append: 'wa' };

/** Models expo-file-system on real files. Like the library, it throws for a missing source or an existing target. */
class Entry {
  constructor(...parts) {
    const getPath = (part) => (part.startsWith('file://') ? decodeURI(part.slice('file://'.length)) : part);
    this.path = path.join(...parts.map((part) => part.path ?? getPath(part)));
  }

  get uri() {
    return encodeURI(`file://${this.path}`);
  }

  get name() {
    return path.basename(this.path);
  }

  get exists() {
    return fs.existsSync(this.path);
  }

  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

export class File extends Entry {
  get size() {
    return this.exists ? fs.statSync(this.path).size : null;
  }

  create({ intermediates }) {
    if (intermediates) fs.mkdirSync(path.dirname(this.path), { recursive: true });
    fs.writeFileSync(this.path, '', { flag: 'wx' });
  }

  write(text) {
    fs.writeFileSync(this.path, text);
  }

  /** As on iOS, no mode creates the file. */
  open(mode) {
    const { O_APPEND, O_RDONLY, O_WRONLY } = fs.constants;
    const descriptor = fs.openSync(this.path, mode === FileMode.Append ? O_WRONLY | O_APPEND : O_RDONLY);
    return {
      readBytes: (length) => fs.readFileSync(descriptor).subarray(0, length),
      writeBytes: (bytes) => fs.writeSync(descriptor, bytes),
      close: () => fs.closeSync(descriptor),
    };
  }

  async copy(destination) {
    fs.copyFileSync(this.path, destination.path, fs.constants.COPYFILE_EXCL);
  }

  async move(destination) {
    await this.copy(destination);
    this.delete();
  }
}

export class Directory extends Entry {
  create() {
    fs.mkdirSync(this.path);
  }

  list() {
    return fs.readdirSync(this.path).map((name) => new File(this, name));
  }
}
