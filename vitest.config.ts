import { availableParallelism } from 'node:os';
import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vitest/config';

import { SlowestFirstSequencer } from './test/support/slowest-first-sequencer.ts';

/** Each file starts its own server and database, so files share the imported modules. */
function createProject(name: string, directories: string, setupFiles: string[] = []) {
  return {
    resolve: { alias: { '@/': fileURLToPath(new URL('./mobile/src/', import.meta.url)) } },
    test: {
      name,
      isolate: false,
      setupFiles,
      include: [`test/${directories}/**/*.test.ts`],
      // The backend's subprocesses load TypeScript sources outside Vite's module graph.
      execArgv: ['--import', 'tsx'],
      testTimeout: 120_000,
      hookTimeout: 120_000,
      expect: { poll: { timeout: 30_000 } },
    },
  };
}

export default defineConfig({
  test: {
    // A test server can open 21 connections, and PostgreSQL allows 100 by default.
    maxWorkers: Math.min(availableParallelism() + 1, 4),
    globalSetup: ['test/support/global-setup.ts'],
    sequence: { sequencer: SlowestFirstSequencer },
    // Each project has its own workers, so the phone libraries' doubles reach no other test.
    projects: [
      createProject('main', '{contract,models,backend,mobile,browser,production}'),
      createProject('phone', 'phone', ['test/support/phone/setup.ts']),
    ],
  },
});
