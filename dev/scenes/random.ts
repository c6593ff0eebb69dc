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
