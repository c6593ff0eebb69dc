import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');
const MOBILE_DIRECTORY = fileURLToPath(new URL('../../../mobile/', import.meta.url));

/** Runs the Expo CLI in mobile/, offline and without a developer's .env. Resolves to its stdout. */
export async function runExpoCli(args: string[], serverUrl: string): Promise<string> {
  const { stdout } = await promisify(execFile)(process.execPath, [EXPO_CLI_PATH, ...args], {
    cwd: MOBILE_DIRECTORY,
    env: {
      PATH: process.env.PATH,
      HOME: process.env.HOME,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_DOTENV: '1',
      EXPO_NO_TELEMETRY: '1',
      EVERYROLL_SERVER_URL: serverUrl,
    },
  });
  return stdout;
}
