import { sortBy } from 'es-toolkit';

import type { Context } from '../../context';
import type { EventRow } from '../../db/schema/events';
import { media } from '../../db/schema/media';
import { ValidationError } from '../errors';
import { listEventDays, type EventDay } from './event-days';
import { isInRange, type MediaClause } from './media-sources';
import { findNamedDays } from './search-dates';
import { splitSearchWords } from './search-text';
import { createEntrySource, loadVocabulary, type VocabularyEntry } from './search-vocabulary';

const MAX_WORD_COUNT = 12;
const BLANK_TEXT_PATTERN = /^[\s#@]*$/;
const STOP_WORDS = new Set(
  'a and at by from in of on photo photos picture pictures the with'.split(' '),
);
const UNSPACED_SCRIPT_PATTERN =
  /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}\p{sc=Thai}]/u;

/** A run of words in the search text, with everything that it can mean. */
interface SearchTerm {
  wordCount: number;
  entries: VocabularyEntry[];
  days: EventDay[];
}

function matchesExactly(entry: VocabularyEntry, words: string[]): boolean {
  const isSameText = entry.words.join('') === words.join('');
  return isSameText || words.every((word) => entry.words.includes(word));
}

/** Accepts a word that is still being typed, a plural, or a part of a name that has no spaces. */
function matchesWordPartly(entryWord: string, word: string): boolean {
  if (UNSPACED_SCRIPT_PATTERN.test(word)) return entryWord.includes(word);
  return entryWord.startsWith(word) || word === `${entryWord}s`;
}

function matchesPartly(entry: VocabularyEntry, words: string[]): boolean {
  return (
    words.length <= entry.words.length &&
    words.every((word) => entry.words.some((entryWord) => matchesWordPartly(entryWord, word)))
  );
}

function findEntries(vocabulary: VocabularyEntry[], words: string[]): VocabularyEntry[] {
  const exactEntries = vocabulary.filter((entry) => matchesExactly(entry, words));
  if (exactEntries.length > 0) return exactEntries;
  return vocabulary.filter((entry) => matchesPartly(entry, words));
}

/** Takes the longest meaningful run first, so that "Ana Silva" or "15 June" is one term. */
function splitTerms(words: string[], createTerm: (words: string[]) => SearchTerm): SearchTerm[] {
  const terms: SearchTerm[] = [];
  const hasOnlyStopWords = words.every((word) => STOP_WORDS.has(word));
  const isIgnored = (word: string) => !hasOnlyStopWords && STOP_WORDS.has(word);
  let remainingWords = words;
  while (remainingWords.length > 0) {
    let term = createTerm(remainingWords);
    while (term.wordCount > 1 && term.entries.length + term.days.length === 0) {
      term = createTerm(remainingWords.slice(0, term.wordCount - 1));
    }
    if (!remainingWords.slice(0, term.wordCount).every(isIgnored)) terms.push(term);
    remainingWords = remainingWords.slice(term.wordCount);
  }
  return terms;
}

/** Resolves to one clause for each term of `text`. An item must match them all. */
export async function resolveSearch(
  { database, clock }: Context,
  event: EventRow,
  text: string,
): Promise<MediaClause[]> {
  if (BLANK_TEXT_PATTERN.test(text)) return [];
  const words = splitSearchWords(text);
  if (words.length === 0) return [[]];
  if (words.length > MAX_WORD_COUNT) {
    throw new ValidationError(`Search for ${MAX_WORD_COUNT} words or fewer.`);
  }
  const vocabulary = await loadVocabulary(database, event.id);
  const eventDays = listEventDays(event);
  const terms = splitTerms(words, (termWords) => ({
    wordCount: termWords.length,
    entries: findEntries(vocabulary, termWords),
    days: findNamedDays(termWords.join(' '), eventDays, clock.getDate(), event.timeZone),
  }));
  // The first clause drives the query, and a whole day matches more than a name or a hashtag.
  return sortBy(terms, [(term) => term.days.length]).map(({ entries, days }) => [
    ...entries.map((entry) => createEntrySource(event.id, entry)),
    ...days.map((day) => ({ condition: isInRange(media.capturedAt, day) })),
  ]);
}
