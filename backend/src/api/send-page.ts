import { attempt } from 'es-toolkit';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

import { renderPage, type Page } from '../pages/Document';
import { createNoticePage } from '../pages/NoticePage';
import { prepareErrorResponse } from './error-handler';

const DEFAULT_LOCALE = 'en';

/** There is no `upgrade-insecure-requests`, because a server on a venue's LAN has no certificate. */
export function createContentSecurityPolicy(extraDirectives: string[]): string {
  return [
    "default-src 'self'",
    "object-src 'none'",
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
    ...extraDirectives,
  ].join('; ');
}

const PAGE_POLICY = createContentSecurityPolicy(["img-src 'self' data:"]);

/** Keeps the responses of `scope` out of search engines, and by default out of caches. */
export function addUnlistedHeaders(scope: FastifyInstance): void {
  scope.addHook('onRequest', async (_request, reply) => {
    reply.headers({ 'x-robots-tag': 'noindex, nofollow', 'cache-control': 'no-store' });
  });
}

/** Browsers list the reader's preferred locale first. */
export function getRequestLocale(request: FastifyRequest): string {
  const [languageTag = ''] = (request.headers['accept-language'] ?? '').split(/[,;]/);
  const [, locales] = attempt(() => Intl.DateTimeFormat.supportedLocalesOf(languageTag.trim()));
  return locales?.[0] ?? DEFAULT_LOCALE;
}

export async function sendHtml(reply: FastifyReply, html: string): Promise<void> {
  await reply
    .type('text/html; charset=utf-8')
    .header('content-security-policy', PAGE_POLICY)
    .send(html);
}

export async function sendPage(reply: FastifyReply, page: Page): Promise<void> {
  await sendHtml(reply, await renderPage(page));
}

export async function handlePageError(
  error: unknown,
  _request: FastifyRequest,
  reply: FastifyReply,
): Promise<void> {
  const { status, message } = prepareErrorResponse(error, reply);
  const title = status === 404 ? 'This link doesn’t work' : 'That didn’t work';
  await sendPage(reply.code(status), createNoticePage({ title, message, hasAppLink: true }));
}
