import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { withTemporaryFile } from '@everyroll/backend/integrations/temporary-directories';
import { execa } from 'execa';

/** Extracts with `unzip`, which verifies each checksum. Resolves to the contents by sorted path. */
export function extractArchive(archive: Uint8Array): Promise<Map<string, Buffer>> {
  return withTemporaryFile(archive, async (archivePath) => {
    const outputDirectory = `${archivePath}-extracted`;
    await execa({ env: { LC_ALL: 'C.UTF-8' } })`unzip -q -n ${archivePath} -d ${outputDirectory}`;
    const entries = await readdir(outputDirectory, { recursive: true, withFileTypes: true });
    const filePaths = entries
      .filter((entry) => entry.isFile())
      .map((entry) => path.join(entry.parentPath, entry.name));
    const files = new Map<string, Buffer>();
    for (const filePath of filePaths.sort()) {
      files.set(path.relative(outputDirectory, filePath), await readFile(filePath));
    }
    return files;
  });
}
