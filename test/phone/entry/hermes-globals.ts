// Deletes the built-ins that Node has and Hermes lacks, so that any use of one fails a test.
const MISSING_BUILT_INS: [object, string[]][] = [
  [Array, ['fromAsync']],
  [Array.prototype, ['toSorted']],
  [Map, ['groupBy']],
  [Object, ['groupBy']],
  [Intl.DateTimeFormat.prototype, ['formatRange', 'formatRangeToParts']],
  [
    Intl,
    [
      'DisplayNames',
      'DurationFormat',
      'ListFormat',
      'Locale',
      'PluralRules',
      'RelativeTimeFormat',
      'Segmenter',
      'supportedValuesOf',
    ],
  ],
];

for (const [owner, names] of MISSING_BUILT_INS) {
  for (const name of names) Reflect.deleteProperty(owner, name);
}

// React Native installs this polyfill, which has no `reason` and no `throwIfAborted`.
const polyfill = jest.requireActual('abort-controller/dist/abort-controller');
globalThis.AbortController = polyfill.AbortController;
globalThis.AbortSignal = polyfill.AbortSignal;
