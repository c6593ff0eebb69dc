// A double of expo-file-system over a real directory. It throws where the native classes throw.
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import type { DownloadOptions, UploadOptions } from 'expo-file-system';

import { UploadTask } from './upload-task';

const MIME_TYPES: Record<string, string> = { '.jpg': 'image/jpeg', '.mov': 'video/quicktime' };

let rootPath = '';
let containerPath = '';

/** Creates an empty phone, and returns a function that deletes it. */
export function mountFileSystem(): () => void {
  rootPath = fs.mkdtempSync(path.join(tmpdir(), 'everyroll-phone-'));
  containerPath = path.join(rootPath, 'container');
  Paths.cache.create();
  Paths.document.create();
  return () => fs.rmSync(rootPath, { recursive: true });
}

/** Moves the app's directories, as iOS does on an update. */
export function moveContainer() {
  fs.renameSync(containerPath, `${containerPath}-updated`);
  containerPath += '-updated';
}

export function listCacheFileNames(): string[] {
  const entries = fs.readdirSync(Paths.cache.path, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).map((entry) => entry.name);
}

function writeFile(filePath: string, content: Uint8Array | string) {
  fs.mkdirSync(path.dirname(filePath), { recursive: true });
  fs.writeFileSync(filePath, content);
  return { uri: pathToFileURL(filePath).href, bytes: content.length };
}

export function writeCacheFile(relativePath: string, content: Uint8Array | string) {
  return writeFile(path.join(Paths.cache.path, relativePath), content);
}

/** Writes a file that belongs to the user, outside the app's container. */
export function writeUserFile(relativePath: string, content: Uint8Array | string) {
  return writeFile(path.join(rootPath, 'storage', relativePath), content);
}

abstract class Entry {
  path: string;

  constructor(base: string | Entry, ...segments: string[]) {
    this.path = path.join(typeof base === 'string' ? fileURLToPath(base) : base.path, ...segments);
  }
  get exists() {
    return fs.existsSync(this.path);
  }
  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

export class Directory extends Entry {
  get uri() {
    return `${pathToFileURL(this.path).href}/`;
  }
  create({ idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error(`${this.uri} already exists`);
    fs.mkdirSync(this.path, { recursive: true });
  }
}

/** Has no `bytes` or `slice`, which load a whole file into memory on a phone. */
export class File extends Entry {
  static async downloadFileAsync(url: string, destination: File, options: DownloadOptions = {}) {
    const response = await fetch(url, { signal: options.signal });
    if (!response.ok) throw new Error(`response has status ${response.status}`);
    destination.write(new Uint8Array(await response.arrayBuffer()));
    options.onProgress?.({ bytesWritten: destination.size, totalBytes: destination.size });
    return destination;
  }
  get uri() {
    return pathToFileURL(this.path).href;
  }
  get extension() {
    return path.extname(this.path);
  }
  get type() {
    return MIME_TYPES[this.extension] ?? null;
  }
  get size() {
    return fs.statSync(this.path).size;
  }
  async arrayBuffer() {
    return new Uint8Array(await fs.promises.readFile(this.path)).buffer;
  }
  create() {
    fs.writeFileSync(this.path, '', { flag: 'wx' });
  }
  write(content: Uint8Array, { append = false } = {}) {
    fs.writeFileSync(this.path, content, { flag: append ? 'a' : 'w' });
  }
  async copy(destination: File) {
    await fs.promises.copyFile(this.path, destination.path, fs.constants.COPYFILE_EXCL);
  }
  async move(destination: File) {
    await fs.promises.rename(this.path, destination.path);
    this.path = destination.path;
  }
  open(mode: string) {
    const descriptor = fs.openSync(this.path, mode);
    return {
      offset: 0,
      readBytes(length: number) {
        const bytes = new Uint8Array(length);
        return bytes.slice(0, fs.readSync(descriptor, bytes, 0, length, this.offset));
      },
      close: () => fs.closeSync(descriptor),
    };
  }
  createUploadTask(url: string, options: UploadOptions) {
    return new UploadTask(this.path, url, options);
  }
}

export const Paths = {
  get cache() {
    return new Directory(pathToFileURL(containerPath).href, 'cache');
  },
  get document() {
    return new Directory(pathToFileURL(containerPath).href, 'documents');
  },
};

export const FileMode = { ReadOnly: 'r' };
export { UploadType } from './upload-task';
