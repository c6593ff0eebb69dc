import { personTagEndpoints } from '@everyroll/contract/person-tags';

import type { Context } from '../../context';
import {
  eraseFaceData,
  getFaceConsent,
  updateFaceConsent,
} from '../../services/faces/face-consent';
import { listMediaIds } from '../../services/faces/media-ids';
import { addOwnTag, listTags, removeOwnTag } from '../../services/faces/person-tags';
import type { Router } from '../router';

export function registerPersonTagRoutes(router: Router, context: Context) {
  router.addRoute(personTagEndpoints.getFaceConsent, ({ caller }) =>
    getFaceConsent(context.database, caller.userId),
  );
  router.addRoute(personTagEndpoints.updateFaceConsent, ({ caller, body }) =>
    updateFaceConsent(context, caller.userId, body.enabled),
  );
  router.addRoute(personTagEndpoints.eraseFaceData, ({ caller }) =>
    eraseFaceData(context, caller.userId),
  );
  router.addRoute(personTagEndpoints.listMediaIds, ({ caller, query }) =>
    listMediaIds(context, caller, query.knownRevision),
  );
  router.addRoute(personTagEndpoints.listTags, async ({ caller }) => ({
    items: await listTags(context, caller),
  }));
  router.addRoute(personTagEndpoints.addOwnTag, ({ caller, body }) =>
    addOwnTag(context, caller, body),
  );
  router.addRoute(personTagEndpoints.removeOwnTag, ({ caller }) => removeOwnTag(context, caller));
}
