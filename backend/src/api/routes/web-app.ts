import { existsSync } from 'node:fs';
import path from 'node:path';

import staticFiles from '@fastify/static';
import type { FastifyInstance, FastifyReply } from 'fastify';

import type { Context } from '../../context';
import { createNoticePage } from '../../pages/NoticePage';
import { resolveBackendPath } from '../../paths';
import type { Router } from '../router';
import { createContentSecurityPolicy, sendPage } from '../send-page';

const BUILD_DIRECTORY = resolveBackendPath('../web/dist');
const INDEX_FILE_NAME = 'index.html';
/** Expo puts a content hash in the name of each file in these directories. */
const HASHED_PATH_PATTERN = /^(_expo|assets)\//;
const UNDOCUMENTED_ROUTE = { schema: { hide: true } };

function sendMissingBuildPage(reply: FastifyReply): Promise<void> {
  const page = createNoticePage({
    title: 'Use the phone app for now',
    message:
      'Enter your invite code in the Everyroll app. To offer the browser app too, whoever runs this server builds it with “npm run build -w web”.',
    hasAppLink: false,
  });
  return sendPage(reply.header('cache-control', 'no-store'), page);
}

export async function registerWebAppRoutes(
  _router: Router,
  { settings }: Context,
  scope: FastifyInstance,
) {
  const policy = createContentSecurityPolicy([
    // React Native for Web inserts its styles at run time.
    "style-src 'self' 'unsafe-inline'",
    "img-src 'self' blob: data:",
    "media-src 'self' blob:",
    // Older Safari does not match WebSockets with 'self'.
    `connect-src 'self' blob: data: ${settings.PUBLIC_URL.replace(/^http/, 'ws')}`,
  ]);
  await scope.register(staticFiles, {
    serve: false,
    preCompressed: true,
  });

  for (const url of ['/', '/app']) {
    scope.get(url, UNDOCUMENTED_ROUTE, (_request, reply) => reply.redirect('/app/'));
  }
  scope.get<{ Params: { '*': string } }>('/app/*', UNDOCUMENTED_ROUTE, (request, reply) => {
    const filePath = request.params['*'];
    reply.headers({ 'content-security-policy': policy, vary: 'accept-encoding' });
    if (HASHED_PATH_PATTERN.test(filePath)) {
      return reply.sendFile(filePath, BUILD_DIRECTORY, { maxAge: '1y', immutable: true });
    }
    if (path.extname(filePath)) return reply.sendFile(filePath, BUILD_DIRECTORY);
    // Any other path names a screen, which the app resolves.
    const isBuilt = existsSync(path.join(BUILD_DIRECTORY, INDEX_FILE_NAME));
    return isBuilt ? reply.sendFile(INDEX_FILE_NAME, BUILD_DIRECTORY) : sendMissingBuildPage(reply);
  });
}
