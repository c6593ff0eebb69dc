import { galleryEndpoints } from '@everyroll/contract/gallery';

import type { Context } from '../../context';
import { listDeletions } from '../../services/gallery/deletion-log';
import { listFacetOptions } from '../../services/gallery/facets';
import {
  getGalleryItem,
  listGalleryItems,
  listOwnItems,
} from '../../services/gallery/gallery-items';
import { setHeart } from '../../services/gallery/hearts';
import { getTimeline } from '../../services/gallery/timeline';
import type { Router } from '../router';

export function registerGalleryRoutes(router: Router, context: Context) {
  router.addRoute(galleryEndpoints.listMedia, ({ caller, query }) =>
    listGalleryItems(context, caller, query),
  );
  router.addRoute(galleryEndpoints.getTimeline, ({ caller, query }) =>
    getTimeline(context, caller, query),
  );
  router.addRoute(galleryEndpoints.listFacetOptions, async ({ caller, query }) => ({
    items: await listFacetOptions(context, caller, query.facet),
  }));
  router.addRoute(galleryEndpoints.getGalleryItem, ({ caller }) => getGalleryItem(context, caller));
  router.addRoute(galleryEndpoints.addHeart, async ({ caller }) => {
    await setHeart(context, caller, true);
    return getGalleryItem(context, caller);
  });
  router.addRoute(galleryEndpoints.removeHeart, async ({ caller }) => {
    await setHeart(context, caller, false);
    return getGalleryItem(context, caller);
  });
  router.addRoute(galleryEndpoints.listOwnMedia, ({ caller, query }) =>
    listOwnItems(context, caller, query),
  );
  router.addRoute(galleryEndpoints.listDeletions, ({ caller, query }) =>
    listDeletions(context, caller, query.since),
  );
}
