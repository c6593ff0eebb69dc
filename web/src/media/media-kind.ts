import type { MediaKind } from '@everyroll/contract/media';

/** Each pattern matches a file extension or a MIME subtype. */
const PHOTO_FORMAT_PATTERN = /[./](jpe?g|png|webp|gif|tiff?|dng|hei[cf]|hif|avif)$/i;
const VIDEO_FORMAT_PATTERN = /[./](mp4|m4v|mov|quicktime|webm|mkv|3gpp?)$/i;

/** Browsers on Windows and Linux report no MIME type for HEIC, so the name counts too. */
export function detectMediaKind({ name, type }: Pick<File, 'name' | 'type'>): MediaKind | null {
  if (PHOTO_FORMAT_PATTERN.test(name) || PHOTO_FORMAT_PATTERN.test(type)) return 'photo';
  if (VIDEO_FORMAT_PATTERN.test(name) || VIDEO_FORMAT_PATTERN.test(type)) return 'video';
  return null;
}
