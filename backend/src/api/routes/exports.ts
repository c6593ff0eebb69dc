import { exportEndpoints, MAX_SELECTED_ITEM_COUNT } from '@everyroll/contract/exports';
import { create as formatContentDisposition } from 'content-disposition';

import type { Context } from '../../context';
import { openArchive } from '../../services/exports/archive-stream';
import { createExport, getExportFileName } from '../../services/exports/export-links';
import type { Router } from '../router';

/** A quoted UUID with its separator and generous indentation. */
const MAX_BYTES_PER_ID = 64;

export function registerExportRoutes(router: Router, context: Context) {
  router.addRoute(
    exportEndpoints.createExport,
    ({ caller, body }) => createExport(context, caller, body),
    { bodyLimit: MAX_SELECTED_ITEM_COUNT * MAX_BYTES_PER_ID },
  );
  router.addRoute(
    exportEndpoints.downloadExport,
    async ({ caller, params, reply }) => {
      const archive = await openArchive(context, caller, params.exportId);
      await reply
        .type('application/zip')
        .headers({
          'content-disposition': formatContentDisposition(getExportFileName(caller.event)),
          'cache-control': 'no-store',
          // Stops nginx from spooling the archive to its own disk.
          'x-accel-buffering': 'no',
        })
        .send(archive);
    },
    // Fastify would answer HEAD by reading the whole archive.
    { exposeHeadRoute: false },
  );
}
