export type Unsubscribe = () => void;

export interface Permission {
  status: 'undetermined' | 'granted' | 'denied';
  /** False once only the system settings can grant the permission. */
  canAskAgain: boolean;
}

/** The only source of the current time for rules, deadlines and countdowns. */
export interface Clock {
  getTime: () => number;
  /** Calls `callback` once this clock has advanced by `delayMs`. Returns a cancel function. */
  scheduleCallback: (delayMs: number, callback: () => void) => Unsubscribe;
}

export interface Locale {
  /** BCP 47. */
  languageTag: string;
  /** IANA. */
  timeZone: string;
  /** Null when the language decides. */
  uses24HourClock: boolean | null;
}

export interface CryptoProvider {
  createUuid: () => string;
  /** SHA-256 of the UTF-8 text, in hexadecimal. */
  hashText: (text: string) => Promise<string>;
}

export interface AppLifecycle {
  isForeground: () => boolean;
  subscribe: (listener: (isForeground: boolean) => void) => Unsubscribe;
}

export interface Links {
  /** The URL that launched the app, if any. */
  getInitialUrl: () => Promise<string | null>;
  subscribe: (listener: (url: string) => void) => Unsubscribe;
  /** Opens a web page or download outside the app. */
  openUrl: (url: string) => Promise<void>;
}

/** The share functions also resolve when the user cancels the share sheet. */
export interface Sharing {
  copyText: (text: string) => Promise<void>;
  shareText?: (text: string) => Promise<void>;
  /** Downloads `url` and opens the share sheet with the file. */
  shareFile?: (file: { url: string; fileName: string; mimeType: string }) => Promise<void>;
}

export interface Biometrics {
  /** Asks for the owner's face, fingerprint or passcode; `unavailable` if none is set up. */
  authenticateOwner: (promptMessage: string) => Promise<'success' | 'failure' | 'unavailable'>;
}

export interface Haptics {
  playFeedback: (kind: 'selection' | 'impact' | 'success' | 'error') => void;
}

/** The disk and memory caches of expo-image. */
export interface ImageCache {
  evictImages: (cacheKeys: string[]) => Promise<void>;
  clearImages: () => Promise<void>;
}
