/** @jsxImportSource preact */
import { countCharacters } from '@everyroll/contract/fields';

const MAX_LARGE_TITLE_LENGTH = 40;

export function EventTitle({ title }: { title: string }) {
  return (
    <h1 class={countCharacters(title) > MAX_LARGE_TITLE_LENGTH ? 'long' : undefined} dir="auto">
      {title}
    </h1>
  );
}
