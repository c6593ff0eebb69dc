/** Everything stored for an item is below this prefix, so deleting the item purges all of it. */
export function getMediaPrefix(mediaId: string): string {
  return `media/${mediaId}`;
}

/**
 * `clean-original` is the original without location and serial numbers, made on first use.
 * `preview` is an upright JPEG (a video's poster), and `video` the H.264 rendition.
 */
export type MediaVariant = 'original' | 'clean-original' | 'preview' | 'thumbnail' | 'video';

export function getMediaKey(mediaId: string, variant: MediaVariant): string {
  return `${getMediaPrefix(mediaId)}/${variant}`;
}
