import type { FastifyInstance } from 'fastify';

import type { Context } from '../context';
import type { Router } from './router';
import { registerAccountRoutes } from './routes/accounts';
import { registerAlertRoutes } from './routes/alerts';
import { registerBlockRoutes } from './routes/blocks';
import { registerChatRoutes } from './routes/chat';
import { registerEventRoutes } from './routes/events';
import { registerExportRoutes } from './routes/exports';
import { registerFolderRoutes } from './routes/folders';
import { registerGalleryRoutes } from './routes/gallery';
import { registerHashtagRoutes } from './routes/hashtags';
import { registerImageRoutes } from './routes/images';
import { registerInboxRoutes } from './routes/inbox';
import { registerLiveRoutes } from './routes/live';
import { registerMediaRoutes } from './routes/media';
import { registerMembershipRoutes } from './routes/memberships';
import { registerPageRoutes } from './routes/pages';
import { registerPendingUploadRoutes } from './routes/pending-uploads';
import { registerPersonTagRoutes } from './routes/person-tags';
import { registerPublicAlbumRoutes } from './routes/public-album';
import { registerRecapRoutes } from './routes/recaps';
import { registerResumableUploadRoutes } from './routes/resumable-uploads';
import { registerSignInRoutes } from './routes/sign-in';
import { registerSubEventRoutes } from './routes/sub-events';
import { registerSystemRoutes } from './routes/system';
import { registerUploadRoutes } from './routes/uploads';
import { registerWallRoutes } from './routes/wall';
import { registerWebAppRoutes } from './routes/web-app';

type RouteGroup = (
  router: Router,
  context: Context,
  scope: FastifyInstance,
) => void | Promise<void>;

export const routeGroups: RouteGroup[] = [
  registerAccountRoutes,
  registerAlertRoutes,
  registerBlockRoutes,
  registerChatRoutes,
  registerEventRoutes,
  registerExportRoutes,
  registerFolderRoutes,
  registerGalleryRoutes,
  registerHashtagRoutes,
  registerImageRoutes,
  registerInboxRoutes,
  registerLiveRoutes,
  registerMediaRoutes,
  registerMembershipRoutes,
  registerPageRoutes,
  registerPendingUploadRoutes,
  registerPersonTagRoutes,
  registerPublicAlbumRoutes,
  registerRecapRoutes,
  registerResumableUploadRoutes,
  registerSignInRoutes,
  registerSubEventRoutes,
  registerSystemRoutes,
  registerUploadRoutes,
  registerWallRoutes,
  registerWebAppRoutes,
];
