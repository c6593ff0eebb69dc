import { readFileSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { compileFunction } from 'node:vm';

import { getGlobalLiteRtPromise, loadLiteRt } from '@litertjs/core';

import { compileModel, type LiteRtModel } from './model';

const requireModule = createRequire(import.meta.url);

/** Evaluates LiteRT's Emscripten script, which is CommonJS inside an ES module package. */
function importScripts(scriptPath: string) {
  const evaluateScript = compileFunction(
    `${readFileSync(scriptPath, 'utf8')}\nglobalThis.ModuleFactory = ModuleFactory;`,
    ['require', '__dirname'],
    { filename: scriptPath },
  ) as (require: NodeJS.Require, directory: string) => void;
  evaluateScript(requireModule, path.dirname(scriptPath));
}

function printRuntimeError(line: string) {
  if (!/^(INFO|WARNING)/.test(line)) console.error(line);
}

/**
 * LiteRT loads only in a page or a web worker, and warns where WebGPU is missing. It gets a
 * worker's globals and a console without warnings for the duration of the load.
 */
async function loadRuntime() {
  const workerGlobals = {
    self: globalThis,
    importScripts,
    Module: { printErr: printRuntimeError },
  };
  const addedNames = Object.keys(workerGlobals).filter((name) => !(name in globalThis));
  const { warn } = console;
  Object.assign(globalThis, workerGlobals);
  console.warn = (...values: unknown[]) => {
    if (!String(values[0]).includes('WebGPU')) warn(...values);
  };
  try {
    const packageDirectory = path.dirname(requireModule.resolve('@litertjs/core/package.json'));
    await loadLiteRt(path.join(packageDirectory, 'wasm'));
  } finally {
    console.warn = warn;
    for (const name of addedNames) Reflect.deleteProperty(globalThis, name);
  }
}

/** Loads a `.tflite` file in Node, on the main thread or in a worker thread. */
export async function loadModel(pathOrBytes: string | Uint8Array): Promise<LiteRtModel> {
  await (getGlobalLiteRtPromise() ?? loadRuntime());
  return compileModel(typeof pathOrBytes === 'string' ? await readFile(pathOrBytes) : pathOrBytes);
}
