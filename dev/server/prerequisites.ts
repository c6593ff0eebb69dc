import { networkInterfaces } from 'node:os';

import { StartupError } from '@everyroll/backend/startup-error';
import which from 'which';

const PACKAGES_BY_COMMAND = { ffmpeg: 'ffmpeg', ffprobe: 'ffmpeg', perl: 'Perl' };

export async function checkCommands() {
  for (const [command, packageName] of Object.entries(PACKAGES_BY_COMMAND)) {
    if (!(await which(command, { nothrow: true }))) {
      throw new StartupError(`${command} was not found on PATH: install ${packageName}.`);
    }
  }
}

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
