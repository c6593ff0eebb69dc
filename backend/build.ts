import { rm, writeFile } from 'node:fs/promises';

import { build } from 'esbuild';

import manifest from './package.json' with { type: 'json' };
import { bundlePageAssets } from './src/pages/asset-bundler';
import { ASSET_BUNDLE_FILE_NAME } from './src/pages/assets';

/** The server uses a small part of each of these, and loading them whole delays every start. */
const TREE_SHAKEN_PACKAGES = ['@mdi/js', 'chrono-node', 'date-fns', 'drizzle-orm', 'es-toolkit'];

// Workspace packages ship TypeScript sources, so they are bundled too.
const externalPackages = Object.keys(manifest.dependencies).filter(
  (name) => !name.startsWith('@everyroll/') && !TREE_SHAKEN_PACKAGES.includes(name),
);

await rm('dist', { recursive: true, force: true });
await build({
  entryPoints: [
    'src/main.ts',
    'src/check-storage.ts',
    'src/subprocesses/*.ts',
    // These let another entry point run the built server with integrations of its own.
    'src/server-process.ts',
    'src/integrations/integrations.ts',
  ],
  outbase: 'src',
  outdir: 'dist',
  bundle: true,
  splitting: true,
  format: 'esm',
  platform: 'node',
  target: 'node20',
  sourcemap: true,
  external: [...externalPackages, '@litertjs/core', 'esbuild'],
});
await writeFile(`dist/${ASSET_BUNDLE_FILE_NAME}`, JSON.stringify(await bundlePageAssets()));
