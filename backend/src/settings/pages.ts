import { z } from 'zod';

const fingerprintSchema = z
  .string()
  .toUpperCase()
  .regex(/^[\dA-F]{2}(:[\dA-F]{2}){31}$/, 'expected SHA-256 fingerprints such as 14:6D:…:E5.');

export const pageSettings = {
  /** The iOS bundle identifier and the Android package name that the phone app was built with. */
  EVERYROLL_APP_ID: z.string().default('app.everyroll'),
  /** The Apple team that signs the iOS app. Setting it lets invite links open that app. */
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[A-Z\d]{10}$/, 'expected 10 capitals and digits.')
    .optional(),
  /**
   * Comma-separated SHA-256 fingerprints of the Android app's signing certificates. Setting it
   * lets invite links open that app.
   */
  ANDROID_CERTIFICATE_FINGERPRINTS: z
    .string()
    .transform((text) => text.split(/\s*,\s*/))
    .pipe(z.array(fingerprintSchema))
    .optional(),
  /** The store listings that the invite page links to. */
  APP_STORE_URL: z.url({ protocol: /^https$/ }).optional(),
  PLAY_STORE_URL: z.url({ protocol: /^https$/ }).optional(),
};
