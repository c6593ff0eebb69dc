import { createHmac, randomBytes, timingSafeEqual } from 'node:crypto';

import { eq } from 'drizzle-orm';

import type { Context } from '../context';
import { getSingleRow, type Database } from '../db/database';
import { serverSecrets } from '../db/schema/system';

const SIGNING_KEY_NAME = 'signing-key';
const SIGNATURE_PATTERN = /^([0-9a-f-]{36})\.([\w-]{22})$/;

/** Generates the key on the first start; all processes then share it through the database. */
export async function loadSigningKey(database: Database): Promise<Buffer> {
  await database
    .insert(serverSecrets)
    .values({ name: SIGNING_KEY_NAME, value: randomBytes(32).toString('base64') })
    .onConflictDoNothing();
  const secret = await database
    .select()
    .from(serverSecrets)
    .where(eq(serverSecrets.name, SIGNING_KEY_NAME))
    .then(getSingleRow);
  return Buffer.from(secret.value, 'base64');
}

function computeMac(context: Context, sessionId: string, path: string): string {
  return createHmac('sha256', context.signingKey)
    .update(`link:${sessionId}:${path}`)
    .digest('base64url')
    .slice(0, 22);
}

/** A signed link identifies one session on one path. It grants nothing: the access gate still runs. */
export function signPath(
  context: Context,
  { sessionId }: { sessionId: string },
  path: string,
): string {
  return `${path}?signature=${sessionId}.${computeMac(context, sessionId, path)}`;
}

/** Returns the session id that `signature` names, or null if it is not valid for `path`. */
export function verifySignature(context: Context, path: string, signature: string): string | null {
  const [, sessionId, mac] = SIGNATURE_PATTERN.exec(signature) ?? [];
  if (!sessionId || !mac) return null;
  const expectedMac = computeMac(context, sessionId, path);
  return timingSafeEqual(Buffer.from(mac), Buffer.from(expectedMac)) ? sessionId : null;
}
