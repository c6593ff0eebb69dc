import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';

const SOURCE_DIRECTORY = import.meta.dirname;
const OUTPUT_DIRECTORY = path.join(SOURCE_DIRECTORY, '../dist');
const LOCKFILE_PATH = path.join(SOURCE_DIRECTORY, '../../package-lock.json');
const MANIFEST_PATH = path.join(OUTPUT_DIRECTORY, 'manifest.json');

interface BuildManifest {
  inputHash: string;
  fileNames: string[];
}

/** The recipes and the locked dependency versions determine every output. */
async function hashInputs(): Promise<string> {
  const sourcePaths = (await readdir(SOURCE_DIRECTORY, { recursive: true }))
    .filter((relativePath) => relativePath.endsWith('.ts'))
    .map((relativePath) => path.join(SOURCE_DIRECTORY, relativePath))
    .toSorted();
  const hash = createHash('sha256');
  for (const inputPath of [LOCKFILE_PATH, ...sourcePaths]) hash.update(await readFile(inputPath));
  return hash.digest('hex');
}

async function isUpToDate(inputHash: string): Promise<boolean> {
  if (!existsSync(MANIFEST_PATH)) return false;
  const manifest = JSON.parse(await readFile(MANIFEST_PATH, 'utf8')) as BuildManifest;
  return (
    manifest.inputHash === inputHash &&
    manifest.fileNames.every((fileName) => existsSync(path.join(OUTPUT_DIRECTORY, fileName)))
  );
}

/** A running server or a concurrent build never reads a partial file. */
async function writeFileAtomically(filePath: string, content: Uint8Array | string) {
  const temporaryPath = `${filePath}.${process.pid}.tmp`;
  await writeFile(temporaryPath, content);
  await rename(temporaryPath, filePath);
}

async function buildModels(inputHash: string) {
  // Imported on demand, because the recipes load large packages.
  const { recipes } = await import('./recipes');
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const { fileName, buildModel } of recipes) {
    await writeFileAtomically(path.join(OUTPUT_DIRECTORY, fileName), await buildModel());
    console.log(`Built models/dist/${fileName}`);
  }
  const manifest: BuildManifest = { inputHash, fileNames: recipes.map(({ fileName }) => fileName) };
  await writeFileAtomically(MANIFEST_PATH, JSON.stringify(manifest));
}

const inputHash = await hashInputs();
if (!(await isUpToDate(inputHash))) await buildModels(inputHash);
