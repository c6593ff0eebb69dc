/**
 * Splits text as people type it ("#Cake, first dance") into distinct lowercase hashtags
 * (`cake`, `firstdance`). A `#`, comma, semicolon or line break starts a new hashtag. Within one,
 * only letters, digits and underscores of any script are kept.
 */
export function parseHashtags(text: string): string[] {
  const hashtags = text
    .normalize('NFKC')
    .toLowerCase()
    .split(/[#,;\n、،]/)
    // A mark is kept only after a letter: an emoji's variation selector is a mark too.
    .map((entry) => entry.match(/\p{L}\p{M}*|[\p{N}_]/gu)?.join('') ?? '')
    .map((hashtag) => hashtag.normalize('NFKC'))
    .filter((hashtag) => hashtag !== '');
  return [...new Set(hashtags)];
}

/** The inverse of `parseHashtags`, for an editor's initial value. */
export function formatHashtags(hashtags: string[]): string {
  return hashtags.map((hashtag) => `#${hashtag}`).join(' ');
}
