export type UndecodableReason =
  'unsupported' | 'truncated' | 'damaged' | 'photo_too_large' | 'video_too_large';

/** The file's content cannot be decoded, so another attempt would fail in the same way. */
export class UndecodableMediaError extends Error {
  override name = 'UndecodableMediaError';

  constructor(
    readonly reason: UndecodableReason,
    options?: ErrorOptions,
  ) {
    super(`Cannot decode the file: ${reason}`, options);
  }
}

/** A decoder was killed or timed out, which either the file or the machine may have caused. */
export class DecoderInterruptedError extends Error {
  override name = 'DecoderInterruptedError';

  constructor(options: ErrorOptions) {
    super('The decoder timed out or was killed', options);
  }
}
