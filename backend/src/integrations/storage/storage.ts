import { createReadStream } from 'node:fs';
import type { Readable } from 'node:stream';

/** Both offsets are inclusive, as in an HTTP Range header. */
export interface ByteRange {
  start: number;
  end: number;
}

/**
 * An object store. Keys are slash-separated paths of the form `<collection>/<id>/<name>`, and a
 * prefix is any number of whole leading segments, without a trailing slash.
 */
export interface Storage {
  /** Resolves once the object is durable. A failed write leaves no object. */
  writeObject: (key: string, body: Uint8Array | AsyncIterable<Uint8Array>) => Promise<void>;
  /** Rejects if the object does not exist. */
  readObject: (key: string, range?: ByteRange) => Promise<Readable>;
  /** Resolves to null if the object does not exist. */
  getObjectSize: (key: string) => Promise<number | null>;
  /** Gives `operation` a read-only local file with the object's content, valid until it settles. */
  withLocalFile: <T>(key: string, operation: (filePath: string) => Promise<T>) => Promise<T>;
  /** Deletes the object at `prefix` and all objects below it, including partial writes. */
  deleteObjects: (prefix: string) => Promise<void>;
  /** Lists the keys below `prefix`; an empty prefix lists the whole store. */
  listKeys: (prefix: string) => AsyncIterable<string>;
}

/** A body for `writeObject` that opens the file only when read, so a failed write leaks nothing. */
export async function* readFileChunks(filePath: string): AsyncGenerator<Uint8Array> {
  yield* createReadStream(filePath);
}

export function isStorageFullError(error: unknown): boolean {
  return (
    error instanceof Error && 'code' in error && ['ENOSPC', 'EDQUOT'].includes(String(error.code))
  );
}
