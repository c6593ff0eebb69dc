import { deburr } from 'es-toolkit';

/** Splits text into words without case, accents or punctuation. Numeric dates stay one word. */
export function splitSearchWords(text: string): string[] {
  const foldedText = deburr(text.normalize('NFKC').toLowerCase())
    .replaceAll('ς', 'σ')
    .replace(/['’ʼ\p{Cf}\p{Variation_Selector}]/gu, '');
  return foldedText.match(/\d+(?:[./-]\d+)+|[\p{L}\p{N}\p{M}]+|\p{Extended_Pictographic}/gu) ?? [];
}

/** The form in which hashtags are indexed and compared. */
export function createSearchKey(hashtag: string): string {
  return splitSearchWords(hashtag).join('');
}
