import { range } from 'es-toolkit';

/** A seeded generator, so that a scene's seed always gives the same picture. */
export function createRandom(seed: number) {
  let counter = seed * 1000;

  function getNumber(minimum: number, maximum: number): number {
    counter += 1;
    const noise = Math.abs(Math.sin(counter * 12.9898) * 43_758.5453) % 1;
    return Math.round((minimum + noise * (maximum - minimum)) * 100) / 100;
  }

  function pickItem<Item>(items: readonly Item[]): Item {
    return items[Math.floor(getNumber(0, items.length)) % items.length] as Item;
  }

  return { getNumber, pickItem };
}

export type Random = ReturnType<typeof createRandom>;

/** Joins `count` shapes. `fraction` runs from 0 for the first to 1 for the last. */
export function repeatShape(count: number, drawShape: (fraction: number, index: number) => string) {
  return range(count)
    .map((index) => drawShape(index / Math.max(1, count - 1), index))
    .join('');
}
