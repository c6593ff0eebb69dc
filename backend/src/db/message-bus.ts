import { EventEmitter } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';

import pg from 'pg';
import type { Logger } from 'pino';

import type { Executor } from './database';

const CHANNEL = 'everyroll';
const RECONNECTED_TOPIC = 'reconnected';
const RECONNECT_DELAY_MS = 500;

type Unsubscribe = () => void;

/** Delivers messages to every server process through PostgreSQL's LISTEN/NOTIFY. */
export interface MessageBus {
  subscribeToTopic: <Message>(topic: string, listener: (message: Message) => void) => Unsubscribe;
  /** Fires after a connection loss, during which messages may have been missed. */
  subscribeToReconnect: (listener: () => void) => Unsubscribe;
  close: () => Promise<void>;
}

/** Publishes when `executor` commits. PostgreSQL limits the serialized message to 8,000 bytes. */
export async function publishMessage(
  executor: Executor,
  topic: string,
  message: unknown = null,
): Promise<void> {
  await executor.$client.query('select pg_notify($1, $2)', [
    CHANNEL,
    JSON.stringify({ topic, message }),
  ]);
}

export async function connectMessageBus(databaseUrl: string, logger: Logger): Promise<MessageBus> {
  const emitter = new EventEmitter().setMaxListeners(0);
  let isClosed = false;
  let client: pg.Client;

  async function startListening() {
    client = new pg.Client({ connectionString: databaseUrl, keepAlive: true });
    client.on('error', (error) => logger.warn(`Message bus connection lost: ${error.message}`));
    client.on('notification', ({ payload }) => {
      if (!payload) return;
      const { topic, message } = JSON.parse(payload) as { topic: string; message: unknown };
      emitter.emit(topic, message);
    });
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
    client.once('end', () => void reconnectClient());
  }

  async function reconnectClient() {
    while (!isClosed) {
      try {
        await startListening();
        emitter.emit(RECONNECTED_TOPIC);
        return;
      } catch {
        await client.end();
        await delay(RECONNECT_DELAY_MS);
      }
    }
  }

  function subscribeToTopic<Message>(topic: string, listener: (message: Message) => void) {
    emitter.on(topic, listener);
    return () => void emitter.off(topic, listener);
  }

  await startListening();
  return {
    subscribeToTopic,
    subscribeToReconnect: (listener) => subscribeToTopic(RECONNECTED_TOPIC, listener),
    async close() {
      isClosed = true;
      await client.end();
    },
  };
}
