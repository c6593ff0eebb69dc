import { availableParallelism } from 'node:os';
import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@/': fileURLToPath(new URL('./mobile/src/', import.meta.url)) } },
  test: {
    // The backend's subprocesses load TypeScript sources outside Vite's module graph.
    execArgv: ['--import', 'tsx'],
    // Each file starts its own server and database, so files can share the imported modules.
    isolate: false,
    // A test server can open 21 connections, and PostgreSQL allows 100 by default.
    maxWorkers: Math.min(availableParallelism(), 4),
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 30_000 } },
    projects: [
      {
        extends: true,
        test: { name: 'node', include: ['test/{contract,models,backend,mobile}/**/*.test.ts'] },
      },
      {
        extends: true,
        test: { name: 'phone', include: ['test/phone/**/*.test.{ts,tsx}'], isolate: true },
      },
      {
        extends: true,
        test: {
          name: 'browser',
          include: ['test/browser/**/*.test.ts'],
          globalSetup: ['test/support/browser/global-setup.ts'],
        },
      },
      {
        extends: true,
        test: {
          name: 'production',
          include: ['test/production/**/*.test.ts'],
          globalSetup: ['test/support/production-setup.ts'],
        },
      },
    ],
  },
});
