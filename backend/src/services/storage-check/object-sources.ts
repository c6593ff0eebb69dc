import { and, eq, isNotNull, ne, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

import type { Executor } from '../../db/database';
import { users } from '../../db/schema/accounts';
import { events } from '../../db/schema/events';
import { imageSubmissions } from '../../db/schema/images';
import { media, type MediaRow } from '../../db/schema/media';
import { recapSegments } from '../../db/schema/recaps';
import { resumableUploads, uploadParts } from '../../db/schema/uploads';
import { getImageObject } from '../images/image-objects';
import { createAvatarOwner, createCoverOwner } from '../images/image-owners';
import { getMediaKey } from '../media/storage-keys';
import { getSegmentLocation } from '../recaps/recap-keys';
import { getPartKey } from '../uploads/upload-parts';

export const BATCH_SIZE = 500;

export interface ExpectedObject {
  /** The value of the source's `idColumn`, which is also a segment of `key`. */
  id: string;
  key: string;
  /** The object may be absent, such as a copy that is made on first use. */
  isOptional?: boolean;
  bytes?: number;
  contentHash?: string;
}

/** Rows that own stored objects. Films have none: each is a cache with a scheduled deletion. */
export interface ObjectSource {
  idColumn: PgColumn;
  /** Lists the objects of the first BATCH_SIZE rows that match, in the order of `idColumn`. */
  listObjects: (executor: Executor, condition: SQL | undefined) => Promise<ExpectedObject[]>;
}

function listItemObjects({ id, kind, moderation, bytes, contentHash }: MediaRow): ExpectedObject[] {
  const isUnprocessed = moderation === 'pending';
  return [
    { id, key: getMediaKey(id, 'original'), bytes, contentHash },
    { id, key: getMediaKey(id, 'clean-original'), isOptional: true },
    { id, key: getMediaKey(id, 'preview'), isOptional: isUnprocessed },
    { id, key: getMediaKey(id, 'thumbnail'), isOptional: isUnprocessed },
    { id, key: getMediaKey(id, 'video'), isOptional: isUnprocessed || kind === 'photo' },
  ];
}

const mediaSource: ObjectSource = {
  idColumn: media.id,
  async listObjects(executor, condition) {
    const items = await executor
      .select()
      .from(media)
      .where(and(ne(media.state, 'deleted'), condition))
      .orderBy(media.id)
      .limit(BATCH_SIZE);
    return items.flatMap(listItemObjects);
  },
};

const uploadPartSource: ObjectSource = {
  idColumn: uploadParts.id,
  async listObjects(executor, condition) {
    const { mediaId, expiresAt } = resumableUploads;
    const rows = await executor
      .select({
        part: uploadParts,
        hasUploadEnded: sql<boolean>`${mediaId} is not null or ${expiresAt} <= now()`,
      })
      .from(uploadParts)
      .innerJoin(resumableUploads, eq(resumableUploads.id, uploadParts.uploadId))
      .where(condition)
      .orderBy(uploadParts.id)
      .limit(BATCH_SIZE);
    return rows.map(({ part, hasUploadEnded }) => ({
      id: part.id,
      key: getPartKey(part),
      bytes: part.endOffset - part.startOffset,
      isOptional: hasUploadEnded,
    }));
  },
};

/** For rows with one object each, whose key follows from their id and that of an event or user. */
function createSingleObjectSource(
  idColumn: PgColumn,
  ownerIdColumn: PgColumn,
  getKey: (ownerId: string, id: string) => string,
  hasObject?: SQL,
): ObjectSource {
  return {
    idColumn,
    async listObjects(executor, condition) {
      const rows = await executor
        .select({ id: sql<string>`${idColumn}`, ownerId: sql<string>`${ownerIdColumn}` })
        .from(idColumn.table)
        .where(and(isNotNull(idColumn), isNotNull(ownerIdColumn), hasObject, condition))
        .orderBy(idColumn)
        .limit(BATCH_SIZE);
      return rows.map(({ id, ownerId }) => ({ id, key: getKey(ownerId, id) }));
    },
  };
}

const getCoverKey = (eventId: string, id: string) =>
  getImageObject(createCoverOwner(eventId), id).key;
const getAvatarKey = (userId: string, id: string) =>
  getImageObject(createAvatarOwner(userId), id).key;
const getSegmentKey = (eventId: string, id: string) => getSegmentLocation(eventId, id).key;
const isPending = eq(imageSubmissions.moderation, 'pending');

export const OBJECT_SOURCES = [
  mediaSource,
  uploadPartSource,
  createSingleObjectSource(events.coverImageId, events.id, getCoverKey),
  createSingleObjectSource(users.avatarImageId, users.id, getAvatarKey),
  createSingleObjectSource(imageSubmissions.id, imageSubmissions.eventId, getCoverKey, isPending),
  createSingleObjectSource(imageSubmissions.id, imageSubmissions.userId, getAvatarKey, isPending),
  createSingleObjectSource(recapSegments.id, recapSegments.eventId, getSegmentKey),
];
