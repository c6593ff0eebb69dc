import { hashtagEndpoints } from '@everyroll/contract/hashtags';

import type { Context } from '../../context';
import { editHashtags } from '../../services/tagging/hashtags';
import type { Router } from '../router';

export function registerHashtagRoutes(router: Router, context: Context) {
  router.addRoute(hashtagEndpoints.setHashtags, async ({ caller, body }) => ({
    hashtags: await editHashtags(context, caller, body.text),
  }));
}
