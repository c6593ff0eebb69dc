import { deburr } from 'es-toolkit';

function splitSearchTerms(text: string): string[] {
  return (
    deburr(text.normalize('NFKC'))
      .toLowerCase()
      .match(/[\p{L}\p{N}]+/gu) ?? []
  );
}

/** Whether `text` contains every word of `query`, ignoring case, accents and punctuation. */
export function matchesQuery(text: string, query: string): boolean {
  const searchText = splitSearchTerms(text).join(' ');
  return splitSearchTerms(query).every((term) => searchText.includes(term));
}
