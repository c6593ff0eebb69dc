/** The width and height, in pixels, of an image passed to `classifyImage`. */
export const MODERATION_INPUT_SIZE = 224;
export const MODERATION_INPUT_BYTES = MODERATION_INPUT_SIZE ** 2 * 3;

export type ModerationVerdict = 'ok' | 'blocked';

export interface Moderator {
  /**
   * `pixels` is the whole picture, upright, resized to a square of MODERATION_INPUT_SIZE, as packed
   * 8-bit RGB. Rejects while the engine is unavailable.
   */
  classifyImage: (pixels: Uint8Array) => Promise<ModerationVerdict>;
  close: () => Promise<void>;
}
