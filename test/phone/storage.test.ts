import { expect, test } from 'vitest';

import { describeContract } from '../support/phone/contract/describe-contract';
import { startNativePhone } from '../support/phone/contract/native-phone';
import { nativeKeychain } from '../support/phone/doubles/keychain';

describeContract('storage', (startPhone) => {
  test('reads the last value that was written', async () => {
    const { storage } = startPhone();
    await Promise.all(['first', 'second'].map((value) => storage.setItem('draft', value)));
    expect(await storage.getItem('draft')).toBe('second');
  });

  test('lists the whole keys that have a prefix', async () => {
    const { storage } = startPhone();
    await storage.setItem('ledger:1', 'first');
    await storage.setItem('other:ledger:2', 'second');
    expect(await storage.listKeys('ledger:')).toEqual(['ledger:1']);
  });

  test('reads a removed item as null', async () => {
    const { storage } = startPhone();
    await storage.setItem('draft', 'text');
    await storage.removeItem('draft');
    expect(await storage.getItem('draft')).toBeNull();
  });
});

describeContract('secrets', (startPhone) => {
  test('deletes one secret and keeps the others', async () => {
    const { secrets } = startPhone();
    await secrets.writeSecret('token', 'first');
    await secrets.writeSecret('face-key', 'second');
    await secrets.deleteSecret('face-key');
    const values = await Promise.all(['token', 'face-key'].map(secrets.readSecret));
    expect(values).toEqual(['first', null]);
  });

  test('keeps secrets out of the key-value storage', async () => {
    const { secrets, storage } = startPhone();
    await secrets.writeSecret('token', 'value');
    expect(await storage.listKeys('')).toEqual([]);
  });
});

test('a secret stays on this device, and is readable while the phone is locked', async () => {
  await startNativePhone('ios').secrets.writeSecret('face-key', 'key');
  expect(nativeKeychain.items.get('face-key')?.options).toEqual({
    service: 'face-key',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});
