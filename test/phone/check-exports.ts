// Exports the iOS and Android bundles from mobile/index.ts, and checks what they contain.
import assert from 'node:assert/strict';
import { readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { FACE_MODEL_FILE_NAMES } from '@everyroll/models/faces/specification';

import { runExpoCli } from '../support/phone/expo-cli';

const ROOT_DIRECTORY = fileURLToPath(new URL('../../', import.meta.url));
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'mobile/dist');
const PLATFORMS = ['ios', 'android'] as const;
const HERMES_BYTECODE_MAGIC = 'c61fbc03c103191f';
const PRODUCT_SOURCE_PATTERN =
  /^\/(mobile\/(index\.ts|src\/|node_modules\/)|(contract|models|node_modules)\/)/;
const BROWSER_LIBRARY_PATTERN = /\/node_modules\/(react-dom|react-native-web|@litertjs)\//;

interface PlatformExport {
  bundle: string;
  assets: { path: string; ext: string }[];
}

function readOutput(relativePath: string): Promise<Buffer> {
  return readFile(path.join(OUTPUT_DIRECTORY, relativePath));
}

async function readJsonOutput<Content>(relativePath: string): Promise<Content> {
  return JSON.parse(String(await readOutput(relativePath)));
}

/** Source paths are relative to the repository. Metro's generated modules have no path. */
function checkSources(sources: string[]) {
  const sourcePaths = sources.filter((source) => source.startsWith('/'));
  assert.ok(sourcePaths.includes('/mobile/index.ts'), 'The bundle lacks the phone entry');
  const foreignPaths = sourcePaths.filter(
    (source) => !PRODUCT_SOURCE_PATTERN.test(source) || BROWSER_LIBRARY_PATTERN.test(source),
  );
  assert.deepEqual(foreignPaths, []);
}

async function checkModels({ assets }: PlatformExport) {
  const modelAssets = assets.filter(({ ext }) => ext === 'tflite');
  const exportedModels = await Promise.all(modelAssets.map((asset) => readOutput(asset.path)));
  for (const fileName of Object.values(FACE_MODEL_FILE_NAMES)) {
    const model = await readFile(path.join(ROOT_DIRECTORY, 'models/dist', fileName));
    assert.ok(
      exportedModels.some((exported) => exported.equals(model)),
      `The export lacks ${fileName}`,
    );
  }
}

await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
await runExpoCli(
  ['export', '--source-maps', ...PLATFORMS.flatMap((platform) => ['--platform', platform])],
  'https://photos.example.com',
);
const { fileMetadata } = await readJsonOutput<{
  fileMetadata: Record<(typeof PLATFORMS)[number], PlatformExport>;
}>('metadata.json');

for (const platform of PLATFORMS) {
  const { bundle } = fileMetadata[platform];
  const bytecode = await readOutput(bundle);
  const { sources } = await readJsonOutput<{ sources: string[] }>(`${bundle}.map`);
  assert.equal(
    bytecode.toString('hex', 0, 8),
    HERMES_BYTECODE_MAGIC,
    `${bundle} is not Hermes bytecode`,
  );
  checkSources(sources);
  await checkModels(fileMetadata[platform]);
  console.log(
    `${platform}: ${bytecode.length} bytes of Hermes bytecode from ${sources.length} modules`,
  );
}
