import {
  createPathAllocator,
  getArchiveName,
} from '@everyroll/backend/services/exports/archive-names';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const UNSAFE_SEGMENT_PATTERN =
  /[<>:"\\|?*\p{Cc}\p{Bidi_Control}]|^[. ]|[. ]$|^$|^(con|prn|aux|nul|com\d|lpt\d)(\.|$)/iu;

const nameArbitrary = fc.oneof(
  fc.constantFrom('..', '../../etc', 'C:\\Windows', 'CON', 'nul.txt', 'Dinner. ', '\u202Egpj', ''),
  fc.string({ maxLength: 80 }),
  fc.string({ unit: 'binary', maxLength: 80, size: 'max' }),
);

test('any title and sub-event name give a path that is safe on Windows and macOS', () => {
  const property = fc.property(nameArbitrary, nameArbitrary, (title, name) => {
    const allocatePath = createPathAllocator(getArchiveName(title), [{ id: 'a', name }]);

    const segments = allocatePath('a', 'photo.jpg').split('/');

    expect(segments).toHaveLength(3);
    for (const segment of segments) {
      expect(segment).not.toMatch(UNSAFE_SEGMENT_PATTERN);
      expect(Buffer.byteLength(segment)).toBeLessThanOrEqual(255);
    }
  });
  fc.assert(property, { seed: 1 });
});

test('sub-events whose names differ only in case get separate directories', () => {
  const allocatePath = createPathAllocator('Album', [
    { id: 'a', name: 'Fête' },
    { id: 'b', name: 'fête' },
  ]);

  expect(allocatePath('a', '1.jpg')).toBe('Album/01 Fête/1.jpg');
  expect(allocatePath('b', '2.jpg')).toBe('Album/02 fête/2.jpg');
});

test('a repeated file name gets a number', () => {
  const allocatePath = createPathAllocator('Album', []);

  expect(allocatePath(null, 'photo.jpg')).toBe('Album/photo.jpg');
  expect(allocatePath(null, 'photo.jpg')).toBe('Album/photo (2).jpg');
});
