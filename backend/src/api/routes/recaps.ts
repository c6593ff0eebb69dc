import { recapEndpoints } from '@everyroll/contract/recaps';

import type { Context } from '../../context';
import { authorizeFilm } from '../../services/recaps/film-access';
import { getFilmObject } from '../../services/recaps/film-objects';
import { getEventRecaps } from '../../services/recaps/recap-queries';
import { retryFailedRecaps } from '../../services/recaps/recap-retry';
import type { Router } from '../router';
import { sendObject } from '../send-object';

export function registerRecapRoutes(router: Router, context: Context) {
  router.addRoute(recapEndpoints.getRecaps, ({ caller }) => getEventRecaps(context, caller));
  router.addRoute(recapEndpoints.retryRecaps, async ({ caller }) => {
    await retryFailedRecaps(context, caller.event.id);
    return getEventRecaps(context, caller);
  });
  router.addRoute(recapEndpoints.retryPersonalRecap, async ({ caller }) => {
    await retryFailedRecaps(context, caller.event.id, caller.userId);
    return getEventRecaps(context, caller);
  });
  router.addRoute(recapEndpoints.getRecapFilm, async ({ caller, params, reply }) => {
    const film = await authorizeFilm(context.database, caller, params.filmId);
    await sendObject(context.storage, reply, await getFilmObject(context, caller.event.id, film));
  });
}
