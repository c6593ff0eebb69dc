import type { Session } from '@everyroll/contract/accounts';

import type { PhoneState } from '../stand-ins/phone-state';

export interface Credentials {
  email: string;
  password: string;
}

/** What the panel or a test tells a page to make it a simulated phone. */
export interface PhoneSetup {
  /** Phones with different ids share no data. */
  id: string;
  serverUrl: string;
  /** Draws the status bar, home bar and banners, and applies safe-area insets. */
  hasSystemUi: boolean;
  /** Offers only the capabilities of the browser app. */
  isBrowser?: boolean;
  /** Marks every translated text. */
  hasPseudoLocale?: boolean;
  /** The `initial…` values apply only when the phone starts for the first time. */
  initialState: Partial<PhoneState>;
  initialSession?: Session;
  initialCredentials?: Credentials;
}
