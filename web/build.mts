import { readFile, writeFile } from 'node:fs/promises';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';

import { execa } from 'execa';
import { glob } from 'tinyglobby';

const BROTLI_OPTIONS = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

const cwd = import.meta.dirname;

await execa('expo', ['export', '--platform', 'web', '--output-dir', 'dist'], {
  cwd,
  preferLocal: true,
  stdout: 'ignore',
  env: { CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
});

// Guests load the app on a venue's network, so the server sends these compressed copies.
for (const filePath of await glob('dist/**/*.{js,css,ttf}', { cwd, absolute: true })) {
  const content = await readFile(filePath);
  await writeFile(`${filePath}.br`, brotliCompressSync(content, BROTLI_OPTIONS));
  await writeFile(`${filePath}.gz`, gzipSync(content));
}
