import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';

import { once } from 'es-toolkit';

import { resolveEntrySiblingPath } from '../paths';

export const ASSET_BUNDLE_FILE_NAME = 'page-assets.json';

export type ScriptName = 'album' | 'wall' | 'card';

export interface AssetFile {
  /** Contains a hash of the content. */
  fileName: string;
  contentType: string;
  base64Content: string;
}

export interface AssetBundle {
  urls: Record<ScriptName | 'styles' | 'icon', string>;
  files: AssetFile[];
}

/** Reads the bundle that the build wrote. A server that runs from sources bundles on first use. */
export const loadPageAssets = once(async (): Promise<AssetBundle> => {
  const bundlePath = resolveEntrySiblingPath(ASSET_BUNDLE_FILE_NAME);
  if (existsSync(bundlePath)) return JSON.parse(await readFile(bundlePath, 'utf8')) as AssetBundle;
  const { bundlePageAssets } = await import('./asset-bundler');
  return bundlePageAssets();
});
