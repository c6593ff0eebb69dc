import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';

import type { ByteSource } from './byte-source';
import { findContent, listMovieBoxes, readMetadataText, readView, type Box } from './movie-boxes';

const QUICKTIME_EPOCH = Date.UTC(1904, 0, 1);
const APPLE_CREATION_DATE_KEY = 'com.apple.quicktime.creationdate';

async function readAppleCreationTime(movieBoxes: Box[]): Promise<number | null> {
  const date = parseISO((await readMetadataText(movieBoxes, APPLE_CREATION_DATE_KEY)) ?? '');
  return isValid(date) ? date.getTime() : null;
}

async function readMovieHeaderTime(movieBoxes: Box[]): Promise<number | null> {
  const content = findContent(movieBoxes, 'mvhd');
  if (!content || content.size < 12) return null;
  const header = await readView(content, 0, 12);
  const seconds = header.getUint8(0) === 1 ? Number(header.getBigUint64(4)) : header.getUint32(4);
  const timestamp = QUICKTIME_EPOCH + seconds * 1000;
  // Encoders without a clock write the start of the QuickTime or the Unix epoch.
  return timestamp > 0 && isValid(timestamp) ? timestamp : null;
}

/** Prefers Apple's creation date, because an iPhone resets the movie header's time on export. */
export async function readVideoCaptureTime(file: ByteSource): Promise<number | null> {
  const movieBoxes = await listMovieBoxes(file);
  return (await readAppleCreationTime(movieBoxes)) ?? readMovieHeaderTime(movieBoxes);
}
