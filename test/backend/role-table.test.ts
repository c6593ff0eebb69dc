import { subscribe, unsubscribe } from 'node:diagnostics_channel';

import { buildApi } from '@everyroll/backend/api/api';
import type { FastifyInstance } from 'fastify';
import { expect, test } from 'vitest';

import { createFileForm } from '../support/access/resources';
import { ROLE_TABLE, type Outcome, type RequestOptions } from '../support/access/role-table';
import {
  CALLER_NAMES,
  createScenario,
  RESOURCE_FACTORIES,
  type Caller,
} from '../support/access/scenario';
import { RECAP_SERVER_OPTIONS } from '../support/recaps/recap-server';
import { startSuiteServer } from '../support/suite-server';
import { openTestSocket } from '../support/test-socket';

const PLACEHOLDER_PATTERN = /\{(\w+)\}/g;

const server = await startSuiteServer(RECAP_SERVER_OPTIONS);

/** A scenario that creates each resource when a path first names it. */
async function createTarget() {
  const scenario = await createScenario(server);
  const valuesByKey: Record<string, string> = {};

  async function resolvePath(
    pathTemplate: string,
    ownerName: 'guest' | 'otherGuest' = 'otherGuest',
  ) {
    let path = pathTemplate;
    for (const [placeholder, name = ''] of pathTemplate.matchAll(PLACEHOLDER_PATTERN)) {
      const createResource = RESOURCE_FACTORIES[name];
      if (!createResource) throw new Error(`No factory for placeholder ${placeholder}`);
      const key = `${ownerName}/${name}`;
      valuesByKey[key] ??= await createResource(scenario, scenario[ownerName]);
      path = path.replace(placeholder, valuesByKey[key]);
    }
    return path;
  }

  return { scenario, resolvePath };
}

// Requests that change nothing share these. A film ends its event, so it has one of its own.
const [liveTarget, endedTarget] = [await createTarget(), await createTarget()];

async function attemptHandshake(caller: Caller, path: string): Promise<Outcome> {
  try {
    (await openTestSocket(caller, path)).close();
    return 'ok';
  } catch (error) {
    return Number(/\d{3}/.exec(String(error)));
  }
}

async function sendRequest(
  caller: Caller,
  method: string,
  path: string,
  { json, form, text, headers }: RequestOptions,
): Promise<Outcome> {
  if (method === 'WS') return attemptHandshake(caller, path);
  const response = await caller.fetchPath(path, {
    method,
    redirect: 'manual',
    headers: json ? { 'content-type': 'application/json' } : headers,
    body: form ? await createFileForm(form) : (text ?? JSON.stringify(json)),
  });
  await response.body?.cancel();
  return response.status < 400 ? 'ok' : response.status;
}

function normalizeRoute(route: string) {
  return route
    .replace(/^WS/, 'GET')
    .replace(/\?.*/, '')
    .replace(/\{\w+\}|:\w+|\*/g, '{}');
}

/** Lists what Fastify registers, apart from CORS preflight and the HEAD twin of each GET route. */
async function listServerRoutes() {
  const routes: string[] = [];
  const recordRoutes = (message: unknown) => {
    const { fastify } = message as { fastify: FastifyInstance };
    fastify.addHook('onRoute', ({ method, url }) => void routes.push(`${method} ${url}`));
  };
  subscribe('fastify.initialization', recordRoutes);
  await (await buildApi(server.context)).close();
  unsubscribe('fastify.initialization', recordRoutes);
  const isHeadTwin = (route: string) =>
    route.startsWith('HEAD') && routes.includes(route.replace('HEAD', 'GET'));
  return routes.filter((route) => route !== 'OPTIONS *' && !isHeadTwin(route));
}

test.each(ROLE_TABLE)('%s answers %j', async (request, expectedOutcomes, options = {}) => {
  const [method = '', pathTemplate = ''] = request.split(' ');
  const isReadOnly = ['GET', 'HEAD', 'WS'].includes(method);
  const outcomes: Outcome[] = [];
  const sharedTarget = pathTemplate.includes('{film}') ? endedTarget : liveTarget;
  let target = isReadOnly ? sharedTarget : await createTarget();

  // Callers with the fewest rights go first, because refused requests can share one scenario.
  for (const callerName of CALLER_NAMES.toReversed()) {
    const wasScenarioChanged = !isReadOnly && outcomes[0] === 'ok';
    if (wasScenarioChanged) target = await createTarget();
    const path = await target.resolvePath(pathTemplate, options.owner);
    outcomes.unshift(await sendRequest(target.scenario[callerName], method, path, options));
  }

  expect(outcomes).toEqual(expectedOutcomes);
});

test('the table has a row for every route, and for no other', async () => {
  const serverRoutes = (await listServerRoutes()).map(normalizeRoute);

  expect(new Set(ROLE_TABLE.map(([request]) => normalizeRoute(request)))).toEqual(
    new Set(serverRoutes),
  );
});
