import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex } from '@noble/hashes/utils';

import { readPhotoCaptureTime } from '@/device/file-metadata/photo-capture-time';
import { readVideoCaptureTime } from '@/device/file-metadata/video-capture-time';
import type { PickedFile } from '@/device/picker';

import { detectMediaKind } from './media-kind';

const FINGERPRINT_RANGE_BYTES = 16 * 1024;

/** Hashes the name, the size and three ranges, so that a long video costs no more than a photo. */
async function computeFingerprint(file: File): Promise<string> {
  const lastOffset = Math.max(0, file.size - FINGERPRINT_RANGE_BYTES);
  const ranges = [0, Math.floor(lastOffset / 2), lastOffset].map((offset) =>
    file.slice(offset, offset + FINGERPRINT_RANGE_BYTES),
  );
  const content = await new Blob([`${file.name}/${file.size}/`, ...ranges]).arrayBuffer();
  return bytesToHex(sha256(new Uint8Array(content)));
}

/**
 * Resolves to null unless `file` is a photo or video. `lastModified` is never used as a capture
 * time: copying or editing an old private photo would move it into the event's window.
 */
export async function readFileMetadata(
  file: File,
  timeZone: string,
): Promise<Pick<PickedFile, 'id' | 'kind' | 'capturedAt'> | null> {
  const kind = detectMediaKind(file);
  if (kind === null || file.size === 0) return null;
  const [id, capturedAt] = await Promise.all([
    computeFingerprint(file),
    kind === 'photo' ? readPhotoCaptureTime(file, timeZone) : readVideoCaptureTime(file),
  ]);
  return { id, kind, capturedAt };
}
