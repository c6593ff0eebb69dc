import { z } from 'zod';

const portSchema = z.coerce.number().int().min(1).max(65_535);

export const coreSettings = {
  DATABASE_URL: z.string(
    'set it to a PostgreSQL address such as postgres://user:password@localhost/everyroll.',
  ),
  /** Connections in each of the two pools: one for requests, one for jobs. Migrating needs two. */
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  HOST: z.string().default('127.0.0.1'),
  PORT: portSchema.default(3000),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: 'expected an address such as https://photos.example.com.' })
    .optional(),
  MEDIA_DIR: z.string().default('data/media'),
  SMTP_URL: z
    .url({
      protocol: /^smtps?$/,
      error: 'expected an address such as smtp://mail.example.com:587.',
    })
    .default('smtp://localhost:25'),
  MAIL_FROM: z.string().default('Everyroll <everyroll@localhost>'),
  PROCESS_ROLE: z.enum(['all', 'api', 'worker']).default('all'),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  /** Comma-separated addresses of reverse proxies whose X-Forwarded-For header is trusted. */
  TRUSTED_PROXIES: z.string().optional(),
  /** How long requests and jobs may continue after SIGTERM. */
  SHUTDOWN_GRACE_SECONDS: z.coerce.number().min(0).max(3600).default(10),
  /** Setting it serves Prometheus metrics at /metrics, without authentication. */
  METRICS_PORT: portSchema.optional(),
  METRICS_HOST: z.string().default('127.0.0.1'),
};
