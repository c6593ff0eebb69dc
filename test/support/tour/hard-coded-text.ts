import { uniq } from 'es-toolkit';
import type { Page } from 'playwright-core';

const TRANSLATED_TEXT_PATTERN = /⟦.*⟧/s;
/** E-mail addresses, links, invite codes and the tests' time zone. */
const DATA_PATTERN = /\S+@\S+|http:\S+|\b[A-Z\d]{4}-[A-Z\d]{4}\b|\bUTC\b/g;

function listTextsAndLabels(page: Page): Promise<string[]> {
  return page
    .locator('#root *')
    .evaluateAll((elements) =>
      elements
        .filter((element) => element.checkVisibility())
        .flatMap((element) => [
          ...[...element.childNodes].map((node) => (node instanceof Text ? node.data : '')),
          ...['aria-label', 'aria-valuetext', 'placeholder', 'alt', 'title'].map(
            (name) => element.getAttribute(name) ?? '',
          ),
        ]),
    );
}

/**
 * Lists texts and accessible names with Latin letters that the pseudo-locale has not marked. The
 * page's locale and the users' content must be in another script.
 */
export async function findHardCodedText(page: Page): Promise<string[]> {
  return uniq(await listTextsAndLabels(page)).filter((text) =>
    /[a-z]/i.test(text.replace(TRANSLATED_TEXT_PATTERN, '').replace(DATA_PATTERN, '')),
  );
}
