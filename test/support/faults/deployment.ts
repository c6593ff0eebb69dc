import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { build } from 'esbuild';

import { startPostgresCluster } from '../operations/postgres-cluster';
import { startProductionServer, type ProductionServer } from '../production-server';
import { startLoadBalancer } from './load-balancer';
import type { FaultFlag } from './server-entry';

export const API_NAMES = ['api-1', 'api-2'] as const;
export const WORKER_NAMES = ['worker-1', 'worker-2'] as const;
const PROCESS_NAMES = [...API_NAMES, ...WORKER_NAMES];

export type ProcessName = (typeof PROCESS_NAMES)[number];

/** Compiled once, because a TypeScript loader would slow down every restart. */
async function compileEntryPoint(directory: string): Promise<string> {
  const outfile = path.join(directory, 'server-entry.mjs');
  const entryPoints = [path.join(import.meta.dirname, 'server-entry.ts')];
  await build({ entryPoints, outfile, bundle: true, format: 'esm', platform: 'node' });
  return outfile;
}

/** Two APIs behind one address, two workers, and a PostgreSQL server of their own. */
export async function createDeployment() {
  const directory = await mkdtemp(path.join(tmpdir(), 'everyroll-faults-'));
  const entryPath = await compileEntryPoint(directory);
  const cluster = await startPostgresCluster();
  const { environment } = cluster;
  const servers = new Map<ProcessName, ProductionServer>();
  const crashedNames: ProcessName[] = [];
  const loadBalancer = await startLoadBalancer(() =>
    API_NAMES.flatMap((name) => servers.get(name)?.port ?? []),
  );

  async function startProcess(name: ProcessName) {
    const variables = {
      PROCESS_ROLE: name.startsWith('api') ? 'api' : 'worker',
      PUBLIC_URL: loadBalancer.url,
      FAULT_FLAG_DIRECTORY: path.join(directory, name),
    };
    await mkdir(variables.FAULT_FLAG_DIRECTORY, { recursive: true });
    servers.set(name, await startProductionServer({ environment, entryPath, variables }));
  }

  async function killProcess(name: ProcessName) {
    const server = servers.get(name);
    if (server && !server.isRunning()) crashedNames.push(name);
    servers.delete(name);
    await server?.stop('SIGKILL');
  }

  async function setFlag(
    flag: FaultFlag,
    isSet: boolean,
    names: readonly ProcessName[] = PROCESS_NAMES,
  ) {
    for (const name of names) {
      const flagPath = path.join(directory, name, flag);
      await (isSet ? writeFile(flagPath, '') : rm(flagPath, { force: true }));
    }
  }

  return {
    url: loadBalancer.url,
    environment,
    cluster,
    loadBalancer,
    /** The processes that had already exited when they were killed. Complete after `stop`. */
    crashedNames,
    startProcess,
    killProcess,
    setFlag,
    isFlagSet: (flag: FaultFlag, name: ProcessName) => existsSync(path.join(directory, name, flag)),
    async startAllProcesses() {
      const starts = PROCESS_NAMES.map(startProcess);
      // After one has failed, `stop` must still find the others.
      await Promise.allSettled(starts);
      await Promise.all(starts);
    },
    async stop() {
      loadBalancer.stop();
      await Promise.all(PROCESS_NAMES.map(killProcess));
      await environment.remove();
      await rm(directory, { recursive: true });
    },
  };
}

export type Deployment = Awaited<ReturnType<typeof createDeployment>>;
