import { createRequire } from 'node:module';

/** Resolves a built model through the package's exports, which also works in a bundled server. */
export function resolveModelPath(fileName: string): string {
  return createRequire(import.meta.url).resolve(`@everyroll/models/dist/${fileName}`);
}
