import { copyFile, mkdir } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';

import { FACE_MODEL_FILE_NAMES } from '@everyroll/models/faces/specification';
import { resolveModelPath } from '@everyroll/models/model-path';

import { FACE_ASSET_PATH, LITERT_RUNTIME_NAME } from '../faces/asset-paths';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../public', FACE_ASSET_PATH);

/** Copies the built face models and the LiteRT runtime to where the dev app fetches them. */
export async function copyFaceAssets(): Promise<void> {
  // Importing the build script builds the models unless they are up to date.
  await import('@everyroll/models/build');
  const runtimePaths = ['js', 'wasm'].map((extension) =>
    createRequire(import.meta.url).resolve(
      `@litertjs/core/wasm/${LITERT_RUNTIME_NAME}.${extension}`,
    ),
  );
  const modelPaths = Object.values(FACE_MODEL_FILE_NAMES).map(resolveModelPath);
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const sourcePath of [...runtimePaths, ...modelPaths]) {
    await copyFile(sourcePath, path.join(OUTPUT_DIRECTORY, path.basename(sourcePath)));
  }
}
