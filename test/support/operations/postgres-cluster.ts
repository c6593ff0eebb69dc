import { existsSync, readdirSync } from 'node:fs';
import { chown, mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { execa, execaSync } from 'execa';

import type { ServerEnvironment } from '../server-environment';

const DEBIAN_INSTALLATION_DIRECTORY = '/usr/lib/postgresql';

function findProgramDirectory(): string | undefined {
  const versions = existsSync(DEBIAN_INSTALLATION_DIRECTORY)
    ? readdirSync(DEBIAN_INSTALLATION_DIRECTORY)
    : [];
  return [
    ...(process.env.PATH ?? '').split(path.delimiter),
    ...versions.map((version) => path.join(DEBIAN_INSTALLATION_DIRECTORY, version, 'bin')),
  ].find((directory) => existsSync(path.join(directory, 'initdb')));
}

/** PostgreSQL refuses to run as root. Returns null if root has no postgres user to switch to. */
function findClusterOwner(): { uid?: number; gid?: number } | null {
  if (process.getuid?.() !== 0) return {};
  const { stdout } = execaSync('getent', ['passwd', 'postgres'], { reject: false });
  const [, , uid, gid] = stdout.split(':');
  return uid && gid ? { uid: Number(uid), gid: Number(gid) } : null;
}

/** Explains why `startPostgresCluster` cannot work on this machine, or returns null. */
export function findClusterSkipReason(): string | null {
  if (!findProgramDirectory()) return "PostgreSQL's initdb and pg_ctl are not installed";
  return findClusterOwner() ? null : 'PostgreSQL cannot run as root, and no postgres user exists';
}

/** Starts a temporary PostgreSQL server that tests may stop. It listens only on a private socket. */
export async function startPostgresCluster() {
  const [programDirectory, owner] = [findProgramDirectory(), findClusterOwner()];
  if (!programDirectory || !owner) throw new Error(String(findClusterSkipReason()));
  const directory = await mkdtemp(path.join(tmpdir(), 'everyroll-cluster-'));
  if (owner.uid && owner.gid) await chown(directory, owner.uid, owner.gid);
  const runProgram = (name: string, programArguments: string[]) =>
    execa(path.join(programDirectory, name), ['--pgdata=data', ...programArguments], {
      ...owner,
      cwd: directory,
    });
  // Only the server crashes, never the kernel, so commits survive without fsync.
  const serverOptions = `-h '' -k '${directory}' -c fsync=off`;
  const startServer = () => runProgram('pg_ctl', ['-l', 'log', '-o', serverOptions, 'start']);
  const crashServer = () => runProgram('pg_ctl', ['--mode=immediate', 'stop']);

  await runProgram('initdb', '-U everyroll -A trust -E UTF8 --no-locale --no-sync'.split(' '));
  await startServer();
  await mkdir(path.join(directory, 'media'));
  const environment: ServerEnvironment = {
    variables: {
      DATABASE_URL: `postgres://everyroll@${encodeURIComponent(directory)}/postgres`,
      MEDIA_DIR: path.join(directory, 'media'),
      LOG_LEVEL: process.env.LOG_LEVEL ?? 'error',
    },
    async remove() {
      if (existsSync(path.join(directory, 'data/postmaster.pid'))) await crashServer();
      await rm(directory, { recursive: true, force: true });
    },
  };
  return { environment, startServer, crashServer };
}
