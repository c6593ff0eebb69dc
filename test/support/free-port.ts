import { randomInt } from 'node:crypto';

import getPort, { portNumbers } from 'get-port';

const MIN_PORT = 11_000;
/** The system assigns higher ports itself, and could give one away before the server listens. */
const MAX_PORT = 32_767;

export function findFreePort(): Promise<number> {
  return getPort({ host: '127.0.0.1', port: portNumbers(randomInt(MIN_PORT, MAX_PORT), MAX_PORT) });
}
