/** The file's content cannot be decoded, so another attempt would fail in the same way. */
export class UndecodableMediaError extends Error {
  override name = 'UndecodableMediaError';
}
