import {
  MAX_PHOTO_BYTES,
  MAX_PHOTO_PIXELS,
  MAX_VIDEO_BYTES,
  MAX_VIDEO_HOURS,
} from '@everyroll/contract/limits';
import type { MediaKind } from '@everyroll/contract/media';

import { isStorageFullError } from '../../integrations/storage/storage';
import {
  UndecodableMediaError,
  type UndecodableReason,
} from '../../integrations/undecodable-media-error';
import { RequestError, ValidationError } from '../errors';

const LIMIT_MESSAGES: Record<MediaKind, string> = {
  photo: `A photo can be at most ${MAX_PHOTO_BYTES / 1024 ** 2} MB and ${MAX_PHOTO_PIXELS / 1e6} megapixels.`,
  video: `A video can be at most ${MAX_VIDEO_BYTES / 1024 ** 3} GB, ${MAX_VIDEO_HOURS} hours and 8K.`,
};

export class EmptyFileError extends ValidationError {
  constructor() {
    super('This file is empty.', 'empty_file');
  }
}

export class FileTooLargeError extends RequestError {
  constructor(kind: MediaKind) {
    super(413, 'too_large', LIMIT_MESSAGES[kind]);
  }
}

function createRefusal(reason: UndecodableReason): RequestError {
  switch (reason) {
    case 'unsupported':
      return new RequestError(
        415,
        'unsupported_media',
        'This file is not a photo or video that Everyroll can read.',
      );
    case 'truncated':
      return new ValidationError('This file is incomplete: its end is missing.', 'truncated_file');
    case 'damaged':
      return new ValidationError(
        'This file could not be opened. It may be damaged.',
        'damaged_file',
      );
    case 'photo_too_large':
      return new FileTooLargeError('photo');
    case 'video_too_large':
      return new FileTooLargeError('video');
  }
}

/** Rethrows a decoder's or the storage's error as the refusal that the uploader can act on. */
export function throwUploadError(error: unknown): never {
  if (error instanceof UndecodableMediaError) throw createRefusal(error.reason);
  if (!isStorageFullError(error)) throw error;
  throw new RequestError(
    507,
    'storage_full',
    'The server has run out of space. Please try again later.',
  );
}
