import { readFile, writeFile } from 'node:fs/promises';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';

import { build } from 'esbuild';
import { execa } from 'execa';
import { glob } from 'tinyglobby';

const BROTLI_OPTIONS = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

const cwd = import.meta.dirname;

await execa('expo', ['export', '--platform', 'web', '--no-minify', '--output-dir', 'dist'], {
  cwd,
  preferLocal: true,
  stdout: 'ignore',
  env: { CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
});

// Metro's own minifier would take a third of the build's time.
await build({
  absWorkingDir: cwd,
  entryPoints: ['dist/**/*.js'],
  outbase: 'dist',
  outdir: 'dist',
  allowOverwrite: true,
  minify: true,
  target: 'es2020',
});

// Guests load the app on a venue's network, so the server sends these compressed copies.
for (const filePath of await glob('dist/**/*.{js,css,ttf}', { cwd, absolute: true })) {
  const content = await readFile(filePath);
  await writeFile(`${filePath}.br`, brotliCompressSync(content, BROTLI_OPTIONS));
  await writeFile(`${filePath}.gz`, gzipSync(content));
}
