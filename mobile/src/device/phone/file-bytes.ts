import { FileMode, type File } from 'expo-file-system';

import type { ByteSource } from '@/device/file-metadata/byte-source';

/** Reads at most `length` bytes. The library's `File.slice` would load the whole file first. */
export function readFileRange(file: File, offset: number, length: number): Uint8Array<ArrayBuffer> {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

export function createByteSource(file: File, offset = 0, size = file.size): ByteSource {
  const readBytes = () => readFileRange(file, offset, size);
  return {
    size,
    slice: (start, end = size) =>
      createByteSource(file, offset + start, Math.max(Math.min(end, size) - start, 0)),
    arrayBuffer: () => Promise.resolve(readBytes().buffer),
    text: () => Promise.resolve(new TextDecoder().decode(readBytes())),
  };
}
