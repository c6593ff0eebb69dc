import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';

import { findMediaFormat, type MediaFormat } from '@everyroll/contract/rules/media-formats';
import { fileTypeFromBuffer } from 'file-type';

/** The number of leading bytes from which `detectMediaFormat` can tell every supported format. */
export const FORMAT_SAMPLE_BYTES = 4100;

export const DNG_MIME_TYPE = 'image/x-adobe-dng';
export const HEIF_MIME_TYPES = ['image/heic', 'image/heif', 'image/avif'];

const TIFF_SIGNATURES = ['II*\0', 'MM\0*'];

/** sharp cannot open a file with this brand. */
const ANIMATED_AVIF_SIGNATURE = 'ftypavis';
const MIME_TYPE_ALIASES: Record<string, string> = {
  'image/apng': 'image/png',
  'image/heic-sequence': 'image/heic',
  'image/heif-sequence': 'image/heif',
  'video/x-m4v': 'video/mp4',
  'video/3gpp': 'video/mp4',
  'video/3gpp2': 'video/mp4',
  // Browsers label an H.264 recording as WebM, but write it with the Matroska document type.
  'video/matroska': 'video/webm',
};

export interface MediaFile {
  filePath: string;
  mimeType: string;
}

export function readFileSample(filePath: string): Promise<Buffer> {
  return buffer(createReadStream(filePath, { end: FORMAT_SAMPLE_BYTES - 1 }));
}

export async function detectMediaFormat(sample: Uint8Array): Promise<MediaFormat | undefined> {
  // The tag that makes a TIFF file a DNG can be anywhere in it, so the decoder checks for that.
  const header = String.fromCharCode(...sample.subarray(0, 12));
  if (TIFF_SIGNATURES.includes(header.slice(0, 4))) return findMediaFormat(DNG_MIME_TYPE);
  if (header.endsWith(ANIMATED_AVIF_SIGNATURE)) return undefined;
  // The detector rejects when a header points past the end of `sample`.
  const fileType = await fileTypeFromBuffer(sample).catch(() => undefined);
  return fileType && findMediaFormat(MIME_TYPE_ALIASES[fileType.mime] ?? fileType.mime);
}
