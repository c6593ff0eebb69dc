import type { MediaKind } from '@everyroll/contract/media';
import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex } from '@noble/hashes/utils';

import type { PickedFile } from '@/device/picker';

import { readPhotoCaptureTime } from './photo-capture-time';
import { readVideoCaptureTime } from './video-capture-time';

/** Each pattern matches a file extension or a MIME subtype. */
const PHOTO_FORMAT_PATTERN = /[./](jpe?g|png|webp|gif|tiff?|hei[cf]|hif|avif)$/i;
const VIDEO_FORMAT_PATTERN = /[./](mp4|m4v|mov|quicktime|webm|mkv|3gpp?)$/i;
const FINGERPRINT_RANGE_BYTES = 16 * 1024;

/** Browsers on Windows and Linux report no MIME type for HEIC, so the name counts too. */
export function detectMediaKind({ name, type }: Pick<File, 'name' | 'type'>): MediaKind | null {
  if (PHOTO_FORMAT_PATTERN.test(name) || PHOTO_FORMAT_PATTERN.test(type)) return 'photo';
  if (VIDEO_FORMAT_PATTERN.test(name) || VIDEO_FORMAT_PATTERN.test(type)) return 'video';
  return null;
}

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
