import type { Context } from '../../context';

export type CheckContext = Pick<Context, 'database' | 'storage'>;

export interface StorageProblem {
  kind: 'missing' | 'wrong-size' | 'wrong-hash' | 'unreadable' | 'orphan';
  key: string;
}

/** The outcome of checking one batch of objects. */
export interface CheckedBatch {
  objectCount: number;
  problems: StorageProblem[];
}
