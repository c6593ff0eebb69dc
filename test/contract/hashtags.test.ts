import { hashtagsFormSchema } from '@everyroll/contract/hashtags';
import { formatHashtags, parseHashtags } from '@everyroll/contract/rules/hashtags';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const PROPERTY_OPTIONS = { seed: 31, numRuns: 1000 };

const typedText = fc.string({
  unit: fc.oneof(
    fc.constantFrom('#', ',', ' ', 'A', 'é'),
    fc.string({ unit: 'grapheme', maxLength: 1 }),
  ),
});

test.each([
  ['#Cake, first dance', ['cake', 'firstdance']],
  ['#cake #dog#beach', ['cake', 'dog', 'beach']],
  ['Cake, #cake, CAKE', ['cake']],
  ["Mia's 30th!", ['mias30th']],
  ['#Cafe\u0301, café', ['café']],
  ['＃結婚式、乾杯', ['結婚式', '乾杯']],
  ['#शादी', ['शादी']],
  ['#love ❤️', ['love']],
  [' # , ', []],
])('parses %j as %j', (text, expectedHashtags) => {
  expect(parseHashtags(text)).toEqual(expectedHashtags);
});

test('a parsed hashtag is lowercase and holds no separator', () => {
  const property = fc.property(typedText, (text) => {
    for (const hashtag of parseHashtags(text)) {
      expect(hashtag).toBe(hashtag.toLowerCase());
      expect(hashtag).toMatch(/^[^\s#,]+$/);
    }
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('saving the editor unchanged keeps the same hashtags', () => {
  const property = fc.property(typedText, (text) => {
    const hashtags = parseHashtags(text);
    expect(parseHashtags(formatHashtags(hashtags))).toEqual(hashtags);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test.each([
  ['#a #b #c #d #e #f', 'Use 5 hashtags or fewer.'],
  ['x'.repeat(41), 'Keep each hashtag to 40 characters or fewer.'],
  ['🎉', 'Use letters or numbers in a hashtag.'],
])('the form refuses %j', (text, expectedMessage) => {
  const { error } = hashtagsFormSchema.safeParse({ text });

  expect(error?.issues.map(({ message }) => message)).toEqual([expectedMessage]);
});
