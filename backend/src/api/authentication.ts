import type { Endpoint } from '@everyroll/contract/endpoint';
import { SOCKET_TOKEN_SUBPROTOCOL_PREFIX } from '@everyroll/contract/live';
import type { FastifyRequest } from 'fastify';

import type { Context } from '../context';
import { authorizeCaller, type Caller } from '../services/access';
import { authenticateSessionId, authenticateToken } from '../services/accounts/sessions';
import { UnauthorizedError } from '../services/errors';
import { verifySignature } from '../services/signed-links';

function findSessionToken({ headers }: FastifyRequest): string | undefined {
  const bearerToken = /^Bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1];
  const subprotocolToken = headers['sec-websocket-protocol']
    ?.split(/\s*,\s*/)
    .find((subprotocol) => subprotocol.startsWith(SOCKET_TOKEN_SUBPROTOCOL_PREFIX))
    ?.slice(SOCKET_TOKEN_SUBPROTOCOL_PREFIX.length);
  return bearerToken ?? subprotocolToken;
}

function findSignedSessionId(context: Context, request: FastifyRequest): string | null {
  const { pathname, searchParams } = new URL(request.url, context.settings.PUBLIC_URL);
  return verifySignature(context, pathname, searchParams.get('signature') ?? '');
}

async function authenticateRequest(
  context: Context,
  endpoint: Endpoint,
  request: FastifyRequest,
): Promise<Caller> {
  const token = findSessionToken(request);
  if (token) return authenticateToken(context.database, token);
  const sessionId = endpoint.acceptsSignedLink && findSignedSessionId(context, request);
  if (sessionId) return authenticateSessionId(context.database, sessionId);
  throw new UnauthorizedError();
}

/** Identifies the caller and applies the access gate that `endpoint` declares. */
export async function authorizeRequest(
  context: Context,
  endpoint: Endpoint,
  request: FastifyRequest,
): Promise<Caller | null> {
  if (endpoint.access === 'anyone') return null;
  const caller = await authenticateRequest(context, endpoint, request);
  const { id } = request.params as { id?: string };
  return authorizeCaller(context.database, caller, endpoint.access, id);
}
