/** @jsxImportSource preact */
import type { ComponentChildren } from 'preact';
import { renderToString } from 'preact-render-to-string';

import { loadPageAssets, type AssetBundle, type ScriptName } from './assets';

/** What a messenger shows for the page's link. */
interface LinkPreview {
  origin: string;
  description: string;
  /** Null selects the brand mark. */
  imagePath: string | null;
}

export interface Page {
  title: string;
  body: ComponentChildren;
  script?: ScriptName;
  linkPreview?: LinkPreview;
}

function Document({ page, urls }: { page: Page; urls: AssetBundle['urls'] }) {
  const { title, body, script, linkPreview } = page;
  return (
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex, nofollow" />
        <meta name="color-scheme" content="light dark" />
        <title>{`${title} · Everyroll`}</title>
        {linkPreview && (
          <>
            <meta name="description" content={linkPreview.description} />
            <meta property="og:type" content="website" />
            <meta property="og:site_name" content="Everyroll" />
            <meta property="og:title" content={title} />
            <meta property="og:description" content={linkPreview.description} />
            <meta
              property="og:image"
              content={linkPreview.origin + (linkPreview.imagePath ?? urls.icon)}
            />
            <meta
              name="twitter:card"
              content={linkPreview.imagePath ? 'summary_large_image' : 'summary'}
            />
          </>
        )}
        <link rel="icon" href={urls.icon} />
        <link rel="stylesheet" href={urls.styles} />
        {script && <script type="module" src={urls[script]} />}
      </head>
      <body>{body}</body>
    </html>
  );
}

export async function renderPage(page: Page): Promise<string> {
  const { urls } = await loadPageAssets();
  return `<!doctype html>${renderToString(<Document page={page} urls={urls} />)}`;
}
