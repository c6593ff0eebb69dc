/** @jsxImportSource preact */
import { mdiLinkVariantOff } from '@mdi/js';

import { Wordmark } from './Brand';
import type { Page } from './Document';
import { Icon } from './Icon';

interface Notice {
  title: string;
  message: string;
  hasAppLink: boolean;
}

export function createNoticePage({ title, message, hasAppLink }: Notice): Page {
  const body = (
    <main class="notice-page">
      <Wordmark />
      <div class="notice">
        <Icon path={mdiLinkVariantOff} />
        <h1>{title}</h1>
        <p>{message}</p>
        {hasAppLink && (
          <a class="button inverse" href="/app/">
            Open Everyroll
          </a>
        )}
      </div>
    </main>
  );
  return { title, body };
}
