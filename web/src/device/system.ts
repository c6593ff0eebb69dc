import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex } from '@noble/hashes/utils';
import { noop } from 'es-toolkit';
import { v4 as createUuid } from 'uuid';

import type { AppLifecycle, CryptoProvider, Links, Locale } from '@/device/system';

import { findInviteUrl } from '../linking';
import { subscribeToDomEvents } from './dom-events';

export function getBrowserLocale(): Locale {
  const { locale, timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  return { languageTag: locale, timeZone, uses24HourClock: null };
}

/** Avoids `crypto.subtle` and `crypto.randomUUID`, which a page served over plain HTTP lacks. */
export const browserCrypto: CryptoProvider = {
  createUuid: () => createUuid(),
  hashText: (text) => Promise.resolve(bytesToHex(sha256(text))),
};

function isPageVisible(): boolean {
  return document.visibilityState === 'visible';
}

export const browserLifecycle: AppLifecycle = {
  isForeground: isPageVisible,
  subscribe: (listener) =>
    subscribeToDomEvents(document, ['visibilitychange'], () => listener(isPageVisible())),
};

export function createBrowserLinks(): Links {
  // Read now, because the navigator replaces the address as soon as it mounts.
  const initialUrl = findInviteUrl(location);
  return {
    getInitialUrl: () => Promise.resolve(initialUrl),
    // A link always loads a new page, so none arrives while this one runs.
    subscribe: () => noop,
    openUrl(url) {
      window.open(url, '_blank', 'noopener');
      return Promise.resolve();
    },
  };
}
