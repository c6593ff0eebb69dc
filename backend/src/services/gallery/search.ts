import type { TimeRange } from '@everyroll/contract/rules/time-range';
import { max, min } from 'date-fns';
import { compact, partition } from 'es-toolkit';

import type { Context } from '../../context';
import type { EventRow } from '../../db/schema/events';
import { media } from '../../db/schema/media';
import { ValidationError } from '../errors';
import { listEventDays } from './event-days';
import { isInRange, type MediaClause, type MediaSource } from './media-sources';
import { findNamedDays } from './search-dates';
import { splitSearchWords } from './search-text';
import { loadVocabulary, type VocabularyEntry } from './search-vocabulary';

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
  sources: MediaSource[];
  ranges: TimeRange<Date>[];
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
    while (term.wordCount > 1 && term.sources.length + term.ranges.length === 0) {
      term = createTerm(remainingWords.slice(0, term.wordCount - 1));
    }
    if (!remainingWords.slice(0, term.wordCount).every(isIgnored)) terms.push(term);
    remainingWords = remainingWords.slice(term.wordCount);
  }
  return terms;
}

function createClause({ sources, ranges }: SearchTerm): MediaClause {
  return [
    ...sources,
    ...ranges.map((range) => ({ condition: isInRange(media.capturedAt, range) })),
  ];
}

function getEnclosingRange({ ranges }: SearchTerm): TimeRange<Date> {
  return {
    startAt: min(ranges.map((range) => range.startAt)),
    endAt: max(ranges.map((range) => range.endAt)),
  };
}

/** Resolves to one clause for each term of `text`, and the time ranges that the terms imply. */
export async function resolveSearch(
  { database, clock }: Context,
  event: EventRow,
  text: string,
): Promise<{ clauses: MediaClause[]; ranges: TimeRange<Date>[] }> {
  if (BLANK_TEXT_PATTERN.test(text)) return { clauses: [], ranges: [] };
  const words = splitSearchWords(text);
  if (words.length === 0) return { clauses: [[]], ranges: [] };
  if (words.length > MAX_WORD_COUNT) {
    throw new ValidationError(`Search for ${MAX_WORD_COUNT} words or fewer.`);
  }
  const vocabulary = await loadVocabulary(database, event.id);
  const eventDays = listEventDays(event);
  const terms = splitTerms(words, (termWords) => {
    const entries = findEntries(vocabulary, termWords);
    const days = findNamedDays(termWords.join(' '), eventDays, clock.getDate(), event.timeZone);
    return {
      wordCount: termWords.length,
      sources: compact(entries.map((entry) => entry.source)),
      ranges: [...days, ...compact(entries.map((entry) => entry.range))],
    };
  });
  // A name or hashtag drives the query, and days and sub-events narrow the scan of its index.
  const [timeTerms, otherTerms] = partition(
    terms,
    (term) => term.sources.length === 0 && term.ranges.length > 0,
  );
  return {
    clauses: [...otherTerms, ...timeTerms].map(createClause),
    ranges: timeTerms.map(getEnclosingRange),
  };
}
