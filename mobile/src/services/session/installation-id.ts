import type { Device } from '@/device/device';

const INSTALLATION_ID_KEY = 'installation-id';

/**
 * The id is valid only if storage and keychain agree on it. A backup restored to a new phone brings
 * only the storage, and a reinstall on iOS keeps only the keychain; both are new installations.
 */
export async function loadInstallationId({ storage, secrets, crypto }: Device): Promise<string> {
  const storedId = await storage.getItem(INSTALLATION_ID_KEY);
  if (storedId !== null && storedId === (await secrets.readSecret(INSTALLATION_ID_KEY))) {
    return storedId;
  }
  const installationId = crypto.createUuid();
  await secrets.writeSecret(INSTALLATION_ID_KEY, installationId);
  await storage.setItem(INSTALLATION_ID_KEY, installationId);
  return installationId;
}
