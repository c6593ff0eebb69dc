import { hash } from 'node:crypto';
import path from 'node:path';

import { darkColors, lightColors, type Colors } from '@everyroll/contract/colors';
import { buildPath } from '@everyroll/contract/endpoint';
import { pageEndpoints } from '@everyroll/contract/pages';
import { kebabCase } from 'es-toolkit';
import { build } from 'esbuild';
import { renderToString } from 'preact-render-to-string';
import sharp from 'sharp';

import { resolveBackendPath } from '../paths';
import type { AssetBundle, AssetFile } from './assets';
import { BrandMark } from './Brand';

const ICON_EDGE_PIXELS = 320;
const CONTENT_TYPES: Record<string, string> = {
  '.css': 'text/css; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
  '.png': 'image/png',
  '.woff2': 'font/woff2',
};

function declareColors(colors: Colors): string {
  return Object.entries(colors)
    .map(([name, value]) => `--${kebabCase(name)}:${value}`)
    .join(';');
}

/** The app's palettes as custom properties. `.light` and `.dark` override the system's theme. */
const THEME_RULES = `
:root,.light{${declareColors(lightColors)}}
.dark{${declareColors(darkColors)}}
@media screen and (prefers-color-scheme:dark){:root{${declareColors(darkColors)}}}`;

function createAssetFile(fileName: string, content: Uint8Array): AssetFile {
  const contentType = CONTENT_TYPES[path.extname(fileName)];
  if (!contentType) throw new Error(`No content type for page asset ${fileName}`);
  return { fileName, contentType, base64Content: Buffer.from(content).toString('base64') };
}

async function renderIcon(): Promise<AssetFile> {
  const svg = Buffer.from(renderToString(BrandMark()));
  const png = await sharp(svg).resize(ICON_EDGE_PIXELS).png({ palette: true }).toBuffer();
  return createAssetFile(`icon-${hash('sha1', png).slice(0, 8)}.png`, png);
}

export async function bundlePageAssets(): Promise<AssetBundle> {
  const { outputFiles } = await build({
    absWorkingDir: resolveBackendPath('page-client'),
    entryPoints: {
      album: 'album/main.ts',
      wall: 'wall/main.ts',
      card: 'card/main.ts',
      styles: 'styles/main.css',
    },
    entryNames: '[name]-[hash]',
    outdir: 'assets',
    write: false,
    bundle: true,
    minify: true,
    format: 'esm',
    target: ['chrome90', 'firefox100', 'safari15.4'],
    loader: { '.woff2': 'file' },
    banner: { css: THEME_RULES },
  });
  const files = [
    ...outputFiles.map((file) => createAssetFile(path.basename(file.path), file.contents)),
    await renderIcon(),
  ];

  function getUrl(entryName: string): string {
    const file = files.find(({ fileName }) => fileName.startsWith(`${entryName}-`));
    if (!file) throw new Error(`No output file for page asset "${entryName}"`);
    return buildPath(pageEndpoints.getPageAsset.path, { fileName: file.fileName });
  }

  const urls = {
    album: getUrl('album'),
    wall: getUrl('wall'),
    card: getUrl('card'),
    styles: getUrl('styles'),
    icon: getUrl('icon'),
  };
  return { urls, files };
}
