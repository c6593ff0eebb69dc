import { EMBEDDING_LENGTH } from '@everyroll/models/faces/specification';
import { sumBy } from 'es-toolkit';

/** A unit vector of `EMBEDDING_LENGTH` numbers. */
export type Embedding = Float32Array;

/** Returns the unit vector in the direction of the mean of `vectors`. */
export function averageEmbeddings(vectors: readonly Float32Array[]): Embedding {
  const sums = Float32Array.from({ length: EMBEDDING_LENGTH }, (_, index) =>
    sumBy(vectors, (vector) => vector[index] ?? 0),
  );
  const length = Math.hypot(...sums);
  return sums.map((value) => value / length);
}

export function getEmbeddingDistance(first: Embedding, second: Embedding): number {
  return Math.hypot(...first.map((value, index) => value - (second[index] ?? 0)));
}
