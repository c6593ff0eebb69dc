import { MAX_PHOTO_BYTES, MAX_VIDEO_BYTES } from '@everyroll/contract/limits';
import type { MediaKind } from '@everyroll/contract/media';

import { RequestError, ValidationError } from '../errors';

export class UnsupportedMediaError extends RequestError {
  constructor() {
    super(415, 'unsupported_media', 'This file is not a photo or video that Everyroll can read.');
  }
}

export class EmptyFileError extends ValidationError {
  constructor() {
    super('This file is empty.', 'empty_file');
  }
}

export class FileTooLargeError extends RequestError {
  constructor(kind: MediaKind) {
    super(
      413,
      'too_large',
      kind === 'photo'
        ? `A photo can be ${MAX_PHOTO_BYTES / 1024 ** 2} MB at most.`
        : `A video can be ${MAX_VIDEO_BYTES / 1024 ** 3} GB at most.`,
    );
  }
}
