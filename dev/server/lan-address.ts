import { networkInterfaces } from 'node:os';

import { StartupError } from '@everyroll/backend/startup-error';

export function checkLanAddress(lanAddress: string) {
  const addresses = Object.values(networkInterfaces())
    .flatMap((entries) => entries ?? [])
    .filter(({ family }) => family === 'IPv4')
    .map(({ address }) => address);
  if (!addresses.includes(lanAddress)) {
    throw new StartupError(
      `${lanAddress} is not an IPv4 address of this machine: set DEV_LAN_ADDRESS to one of ${addresses.join(', ')}.`,
    );
  }
}
