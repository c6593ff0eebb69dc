import { z } from 'zod';

const ORIGIN_PATTERN = /^https?:\/\/[^/?#@\s]+\/?$/;
const SERVER_URL_MESSAGE = "Set it to the server's PUBLIC_URL, such as https://photos.example.com";

const settingsSchema = z.object({
  /** The origin of the server that the app talks to. */
  EVERYROLL_SERVER_URL: z
    .url({ error: SERVER_URL_MESSAGE, abort: true })
    .regex(ORIGIN_PATTERN, SERVER_URL_MESSAGE),
  /** The iOS bundle identifier and the Android package name. */
  EVERYROLL_APP_ID: z
    .string()
    .regex(/^[a-z][a-z\d]*(\.[a-z][a-z\d]*)+$/i, 'Expected a name such as com.example.everyroll')
    .default('app.everyroll'),
  /** The stores require a higher number for each upload. */
  EVERYROLL_BUILD_NUMBER: z.coerce.number().int().positive().default(1),
});

export function readBuildSettings(environment: unknown) {
  const { data, error } = settingsSchema.safeParse(environment);
  if (error) {
    throw new Error(
      `Invalid build settings in the environment or mobile/.env:\n${z.prettifyError(error)}`,
    );
  }
  return {
    serverUrl: new URL(data.EVERYROLL_SERVER_URL),
    applicationId: data.EVERYROLL_APP_ID,
    buildNumber: data.EVERYROLL_BUILD_NUMBER,
  };
}
