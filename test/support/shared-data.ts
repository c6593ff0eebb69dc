import { existsSync } from 'node:fs';
import path from 'node:path';

const SHARED_DIRECTORY = path.resolve(import.meta.dirname, '../../../shared');

/** Tests that need the reference data use `skipIf(!hasSharedData)`. */
export const hasSharedData = existsSync(path.join(SHARED_DIRECTORY, 'media/manifest.json'));

export function resolveSharedPath(...segments: string[]): string {
  return path.join(SHARED_DIRECTORY, ...segments);
}
