import { range } from 'es-toolkit';
import { expect, test } from 'vitest';

import { createRotation } from '../../../backend/page-client/wall/rotation';

function takeUrls(rotation: ReturnType<typeof createRotation>, count: number) {
  return range(count).map(() => rotation.takeNextUrl());
}

test('a playlist repeats in order', () => {
  const rotation = createRotation();
  rotation.setPlaylist(['b', 'a']);

  expect(takeUrls(rotation, 5)).toEqual(['b', 'a', 'b', 'a', 'b']);
});

test('arrivals come next, and then the cycle continues where it was', () => {
  const rotation = createRotation();
  rotation.setPlaylist(['b', 'a']);
  rotation.takeNextUrl();

  rotation.setPlaylist(['d', 'c', 'b', 'a']);

  expect(takeUrls(rotation, 5)).toEqual(['d', 'c', 'a', 'b', 'd']);
});

test('a photo that left the playlist is never taken, whether or not it was shown', () => {
  const rotation = createRotation();
  rotation.setPlaylist(['b', 'a']);
  rotation.setPlaylist(['c', 'b', 'a']);

  rotation.setPlaylist(['a']);

  expect(takeUrls(rotation, 2)).toEqual(['a', 'a']);
});
