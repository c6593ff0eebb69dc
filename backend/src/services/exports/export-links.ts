import { buildPath } from '@everyroll/contract/endpoint';
import { exportEndpoints, type AlbumExport, type ExportScope } from '@everyroll/contract/exports';
import { DAY_MS, HOUR_MS } from '@everyroll/contract/limits';
import { addMilliseconds } from 'date-fns';
import { and, count, eq, gt, lte, sum } from 'drizzle-orm';

import type { Context } from '../../context';
import { isAnyOf } from '../../db/conditions';
import { getSingleRow } from '../../db/database';
import { media } from '../../db/schema/media';
import { albumExports } from '../../db/schema/sharing';
import type { MemberCaller } from '../access';
import { NotFoundError, ValidationError } from '../errors';
import { resolveFilters } from '../gallery/gallery-filters';
import { isInSelection } from '../gallery/media-sources';
import { consumeRateLimit, type RateLimit } from '../rate-limits';
import { signPath } from '../signed-links';
import { getArchiveName } from './archive-names';

const LINK_LIFETIME_MS = DAY_MS;
const CREATION_LIMIT: RateLimit = { name: 'exports-by-user', maxCount: 60, windowMs: HOUR_MS };

/** Resolves to the condition on `media` that selects `scope` from the caller's album. */
export async function resolveScope(context: Context, caller: MemberCaller, scope: ExportScope) {
  const { mediaIds, ...filters } = scope;
  return and(
    isInSelection(await resolveFilters(context, caller, filters)),
    mediaIds && isAnyOf(media.id, mediaIds),
  );
}

export function getExportFileName(event: { title: string }): string {
  return `${getArchiveName(event.title)}.zip`;
}

export async function createExport(
  context: Context,
  caller: MemberCaller,
  scope: ExportScope,
): Promise<AlbumExport> {
  const { database, clock } = context;
  const { event, userId } = caller;
  await consumeRateLimit(context, CREATION_LIMIT, userId);
  const totals = await database
    .select({ itemCount: count(), bytes: sum(media.bytes).mapWith(Number) })
    .from(media)
    .where(await resolveScope(context, caller, scope))
    .then(getSingleRow);
  if (totals.itemCount === 0) {
    throw new ValidationError('There is nothing to download here yet.', 'empty_export');
  }
  const expiresAt = addMilliseconds(clock.getDate(), LINK_LIFETIME_MS);
  const { exportId } = await database
    .insert(albumExports)
    .values({ eventId: event.id, userId, scope, expiresAt })
    .returning({ exportId: albumExports.id })
    .then(getSingleRow);
  const path = buildPath(exportEndpoints.downloadExport.path, { id: event.id, exportId });
  return { ...totals, url: signPath(context, caller, path), fileName: getExportFileName(event) };
}

export async function getExportScope(
  { database, clock }: Context,
  caller: MemberCaller,
  exportId: string,
): Promise<ExportScope> {
  const [albumExport] = await database
    .select()
    .from(albumExports)
    .where(
      and(
        eq(albumExports.id, exportId),
        eq(albumExports.eventId, caller.event.id),
        eq(albumExports.userId, caller.userId),
        gt(albumExports.expiresAt, clock.getDate()),
      ),
    );
  if (!albumExport) throw new NotFoundError('This download has expired. Start it again.');
  return albumExport.scope;
}

export async function deleteExpiredExports({ database, clock }: Context): Promise<void> {
  await database.delete(albumExports).where(lte(albumExports.expiresAt, clock.getDate()));
}
