/** @jsxImportSource preact */
import type { ComponentChildren } from 'preact';

import { Wordmark } from './Brand';
import { EventTitle } from './EventTitle';

interface CoverProps {
  /** Without an image, the stylesheet draws a backdrop. */
  imageUrl: string | null;
  kicker: string;
  title: string;
  children: ComponentChildren;
}

export function Cover({ imageUrl, kicker, title, children }: CoverProps) {
  return (
    <header class="cover">
      {imageUrl && <img src={imageUrl} alt="" />}
      <Wordmark />
      <div class="cover-text">
        <p class="kicker">{kicker}</p>
        <EventTitle title={title} />
        {children}
      </div>
    </header>
  );
}
