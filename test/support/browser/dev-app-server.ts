import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { readFile, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import { execa } from 'execa';
import serveStatic from 'serve-static';
import { glob } from 'tinyglobby';
import type { TestProject } from 'vitest/node';

import { copyFaceAssets } from '../../../dev/server/face-assets';
import { PROJECT_DIRECTORY, UNSET_TEST_VARIABLES } from '../production-server';
import { findChromium } from './chromium';

declare module 'vitest' {
  interface ProvidedContext {
    devAppUrl: string;
  }
}

const DEV_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev');
const OUTPUT_DIRECTORY = path.join(DEV_DIRECTORY, '.cache/test-app');
const HASH_PATH = path.join(OUTPUT_DIRECTORY, 'sources.sha256');
const SOURCE_PATTERNS = [
  '{contract,models,mobile,web}/src/**',
  'mobile/assets/**',
  'dev/**',
  'package-lock.json',
];

async function hashSources(): Promise<string> {
  const sourcePaths = await glob(SOURCE_PATTERNS, {
    cwd: PROJECT_DIRECTORY,
    absolute: true,
    ignore: ['dev/server/**', '**/node_modules/**', '**/*.tsbuildinfo'],
  });
  const hash = createHash('sha256');
  for (const sourcePath of sourcePaths.sort()) {
    hash.update(sourcePath).update(await readFile(sourcePath));
  }
  return hash.digest('hex');
}

/** Exports the dev app, unless the last export was made from the same sources. */
async function exportDevApp() {
  const sourceHash = await hashSources();
  if (sourceHash === (await readFile(HASH_PATH, 'utf8').catch(() => null))) return;
  await execa(
    'expo',
    ['export', '--platform', 'web', '--no-minify', '--output-dir', OUTPUT_DIRECTORY],
    {
      cwd: DEV_DIRECTORY,
      preferLocal: true,
      env: { ...UNSET_TEST_VARIABLES, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  await writeFile(HASH_PATH, sourceHash);
}

/** Provides `devAppUrl` to the tests, and resolves to a function that stops the server. */
export async function serveDevApp(project: TestProject) {
  await findChromium();
  await copyFaceAssets();
  await exportDevApp();
  const serveFile = serveStatic(OUTPUT_DIRECTORY, { maxAge: '1h' });
  const server = createServer((request, response) => {
    if (request.url === '/health') response.writeHead(200, { 'content-type': 'text/html' }).end();
    else serveFile(request, response, () => response.writeHead(404).end());
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  project.provide('devAppUrl', `http://127.0.0.1:${(server.address() as AddressInfo).port}`);
  return () => server.close().closeAllConnections();
}
