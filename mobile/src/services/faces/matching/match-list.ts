import { memoize } from 'es-toolkit';

import type { AccountScope } from '@/services/session/account-scope';

import { FACE_DATA_PREFIX } from '../profile-storage';

/** In hexadecimal digits. */
const HASH_LENGTH = 16;
/** 256 shards keep the write after each item small, however many items have been checked. */
const SHARD_NAME_LENGTH = 2;

/**
 * Records what this phone has checked, as hashes that cannot be linked to ids without `key`. It
 * writes nothing once `signal` has aborted, so that no entry outlives an erasure.
 */
export function openMatchList({ device, storage }: AccountScope, key: string, signal: AbortSignal) {
  const hashId = memoize(async (id: string) =>
    (await device.crypto.hashText(`${key}:${id}`)).slice(0, HASH_LENGTH),
  );
  const loadShard = memoize(
    async (storageKey: string) => new Set((await storage.getItem(storageKey))?.split(',')),
  );

  async function locateItem(mediaId: string) {
    const hash = await hashId(mediaId);
    const storageKey = `${FACE_DATA_PREFIX}checked:${hash.slice(0, SHARD_NAME_LENGTH)}`;
    return { hash, storageKey, shard: await loadShard(storageKey) };
  }

  async function getRevisionKey(eventId: string) {
    return `${FACE_DATA_PREFIX}revision:${await hashId(eventId)}`;
  }

  async function writeValue(storageKey: string, value: string) {
    if (!signal.aborted) await storage.setItem(storageKey, value);
  }

  return {
    async hasItem(mediaId: string): Promise<boolean> {
      const { hash, shard } = await locateItem(mediaId);
      return shard.has(hash);
    },
    async addItem(mediaId: string): Promise<void> {
      const { hash, shard, storageKey } = await locateItem(mediaId);
      await writeValue(storageKey, [...shard.add(hash)].join(','));
    },
    /** The last revision of the event's album whose items have all been checked. */
    async readCheckedRevision(eventId: string): Promise<number | undefined> {
      const text = await storage.getItem(await getRevisionKey(eventId));
      return text === null ? undefined : Number(text);
    },
    async writeCheckedRevision(eventId: string, revision: number): Promise<void> {
      await writeValue(await getRevisionKey(eventId), String(revision));
    },
  };
}

export type MatchList = ReturnType<typeof openMatchList>;
