import { Mutex } from 'es-toolkit';

/** Returns a function that runs operations one at a time, in the order of the calls. */
export function createExclusiveRunner() {
  const mutex = new Mutex();
  return async function runExclusively<T>(operation: () => Promise<T> | T): Promise<T> {
    await mutex.acquire();
    try {
      return await operation();
    } finally {
      mutex.release();
    }
  };
}
