import { EMBEDDING_LENGTH } from '@everyroll/models/faces/specification';
import { chunk } from 'es-toolkit';
import { z } from 'zod';

import type { Cipher } from '@/device/faces';
import type { AccountScope } from '@/services/session/account-scope';
import { removeItemsWithPrefix } from '@/services/session/account-storage';
import { createVersionedStorage } from '@/services/versioned-storage';

import type { Embedding } from './pipeline/embeddings';

/** Everything stored below this prefix is deleted with the profile. */
export const FACE_DATA_PREFIX = 'faces:data:';
const PROFILE_KEY = 'profile';

const storedProfileSchema = z.object({
  enrolledAt: z.number(),
  /** The server's count at enrolment. A higher one means that another device erased face data. */
  erasureCount: z.number(),
  encryptedEmbeddings: z.string(),
});
type StoredProfile = z.infer<typeof storedProfileSchema>;

export interface FaceProfile extends Omit<StoredProfile, 'encryptedEmbeddings'> {
  embeddings: readonly Embedding[];
  /** Encrypts the embeddings and keys the match list's hashes. Stored only in the keychain. */
  key: string;
}

type StorageScope = Pick<AccountScope, 'device' | 'storage' | 'userId'>;

export function getFaceKeyName(userId: string): string {
  return `face-key.${userId}`;
}

/** The key goes first, so that an interruption leaves nothing readable. */
export async function deleteFaceData({ device, storage, userId }: StorageScope): Promise<void> {
  await device.secrets.deleteSecret(getFaceKeyName(userId));
  await removeItemsWithPrefix(storage, FACE_DATA_PREFIX);
}

/** Replaces all face data with a profile under a new key. */
export async function writeProfile(
  scope: StorageScope,
  cipher: Cipher,
  { embeddings, ...fields }: Omit<FaceProfile, 'key'>,
): Promise<FaceProfile> {
  const key = await cipher.generateKey();
  const values = Float32Array.from(embeddings.flatMap((embedding) => [...embedding]));
  const encryptedEmbeddings = await cipher.encryptBytes(key, new Uint8Array(values.buffer));
  const storedProfile: StoredProfile = { ...fields, encryptedEmbeddings };
  await deleteFaceData(scope);
  await scope.device.secrets.writeSecret(getFaceKeyName(scope.userId), key);
  await createVersionedStorage(scope.storage, FACE_DATA_PREFIX).writeValue(
    PROFILE_KEY,
    storedProfile,
  );
  return { ...fields, embeddings, key };
}

export async function readProfile(
  scope: StorageScope,
  cipher: Cipher,
): Promise<FaceProfile | null> {
  const storage = createVersionedStorage(scope.storage, FACE_DATA_PREFIX);
  const storedProfile = await storage.readValue(PROFILE_KEY, storedProfileSchema);
  if (storedProfile === null) return null;
  const key = await scope.device.secrets.readSecret(getFaceKeyName(scope.userId));
  if (key === null) {
    // The storage was restored from another phone's backup, which never includes the key.
    await deleteFaceData(scope);
    return null;
  }
  const { encryptedEmbeddings, ...fields } = storedProfile;
  // Copied, because a Float32Array needs a buffer of its own with an aligned start.
  const bytes = Uint8Array.from(await cipher.decryptBytes(key, encryptedEmbeddings));
  const embeddings = chunk([...new Float32Array(bytes.buffer)], EMBEDDING_LENGTH).map((values) =>
    Float32Array.from(values),
  );
  return { ...fields, embeddings, key };
}
