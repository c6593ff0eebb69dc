import { eventEndpoints } from '@everyroll/contract/events';
import { DAY_MS } from '@everyroll/contract/limits';
import cors from '@fastify/cors';
import Fastify from 'fastify';
import { validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { SAMPLE_NAMES } from '../sample-accounts';
import type { SimulatorStatus } from '../simulator-status';
import type { AdjustableClock } from './adjustable-clock';
import { openSampleClient } from './seed/sample-client';

const MAX_CLOCK_OFFSET_MS = 100 * 365 * DAY_MS;
const clockSchema = z.object({
  clockOffsetMs: z.int().min(-MAX_CLOCK_OFFSET_MS).max(MAX_CLOCK_OFFSET_MS),
});

interface ControlServerOptions extends Omit<SimulatorStatus, 'invites'> {
  clock: AdjustableClock;
  /** The only origin whose pages may call this server. */
  appUrl: string;
  onClockChange?: (clockOffsetMs: number) => Promise<void>;
}

/** Serves the panel on the loopback interface, apart from the API, which has no clock control. */
export async function startControlServer(options: ControlServerOptions) {
  const { clock, appUrl, onClockChange, ...status } = options;
  // The developer may have deleted a sample account, or changed its password.
  const clients = await Promise.all(
    SAMPLE_NAMES.map((name) => openSampleClient(status.serverUrl, name, 'logIn').catch(() => null)),
  );

  async function listInvites(): Promise<SimulatorStatus['invites']> {
    const eventLists = await Promise.all(
      clients.map(async (client) =>
        client?.callEndpoint(eventEndpoints.listEvents).catch(() => null),
      ),
    );
    return eventLists
      .flatMap((eventList) => eventList?.items ?? [])
      .filter((event) => event.membership.role === 'host')
      .map(({ title, inviteUrl }) => ({ title, inviteUrl }));
  }

  const app = Fastify({ forceCloseConnections: true }).withTypeProvider<ZodTypeProvider>();
  app.setValidatorCompiler(validatorCompiler);
  await app.register(cors, {
    origin: [appUrl, appUrl.replace('127.0.0.1', 'localhost')],
    methods: ['GET', 'PUT'],
  });
  app.get('/status', async (): Promise<SimulatorStatus> => ({
    ...status,
    invites: await listInvites(),
  }));
  app.put('/clock', { schema: { body: clockSchema } }, async ({ body }, reply) => {
    status.clockOffsetMs = body.clockOffsetMs;
    clock.setTime(Date.now() + body.clockOffsetMs);
    await onClockChange?.(body.clockOffsetMs);
    return reply.status(204).send();
  });
  return { url: await app.listen({ host: '127.0.0.1', port: 0 }), stop: () => app.close() };
}
