import { mkdir, readdir } from 'node:fs/promises';
import path from 'node:path';

import { expect, onTestFinished, test } from 'vitest';

import { updateEvent } from '../support/events/requests';
import { createEvent, createUser } from '../support/fixtures';
import { queryDatabase } from '../support/operations/server-state';
import { startProductionServer } from '../support/production-server';
import { listMarkers } from '../support/recaps/film-inspection';
import {
  downloadFilm,
  getRelativeTime,
  SMALL_FILM_VARIABLES,
  uploadMarkedPhotos,
  waitUntilReady,
} from '../support/recaps/recap-fixtures';
import { listRecapFiles } from '../support/recaps/recap-server';
import { createServerEnvironment } from '../support/server-environment';
import { waitUntil } from '../support/wait-until';

// The production clock cannot be moved, so these statements move the deadlines instead.
const EXPIRE_JOB_LEASES = 'update pgboss.job set started_on = started_on - expire_in';
const EXPIRE_STORAGE_DELETIONS = 'update storage_deletions set due_at = now()';

test('killing the worker mid-build ends in one good film and no leftovers', async () => {
  const environment = await createServerEnvironment();
  onTestFinished(() => environment.remove());
  const temporaryDirectory = path.join(environment.variables.MEDIA_DIR, 'temporary');
  await mkdir(temporaryDirectory);
  const listWorkDirectories = async () =>
    (await readdir(temporaryDirectory)).filter((name) => name.startsWith('everyroll-work-'));
  const variables = { ...SMALL_FILM_VARIABLES, TMPDIR: temporaryDirectory };
  const server = await startProductionServer({ environment, variables });
  onTestFinished(() => server.stop('SIGKILL'));
  const host = await createUser(server);
  const event = await createEvent(host, {
    startAt: getRelativeTime(-5),
    endAt: getRelativeTime(1),
  });
  await uploadMarkedPhotos(host, event, ['red', 'green', 'cyan']);
  await updateEvent(host, event, { endAt: getRelativeTime(-3) });

  await waitUntil('the worker is suspended while it encodes', async () => {
    server.subprocess.kill('SIGSTOP');
    const isEncoding = (await listWorkDirectories()).length > 0;
    if (!isEncoding) server.subprocess.kill('SIGCONT');
    return isEncoding;
  });
  await server.stop('SIGKILL');
  await queryDatabase(environment, EXPIRE_JOB_LEASES);
  const restartedServer = await startProductionServer({
    environment,
    variables: { ...variables, PORT: new URL(server.url).port },
  });
  onTestFinished(() => restartedServer.stop());

  expect(await listMarkers(await downloadFilm(host, await waitUntilReady(host, event)))).toEqual([
    'red',
    'green',
    'cyan',
  ]);
  await queryDatabase(environment, EXPIRE_STORAGE_DELETIONS);
  // The soundtrack, two plates and three photos.
  await expect.poll(() => listRecapFiles(server, event, 'segments')).toHaveLength(6);
  expect(await listWorkDirectories()).toEqual([]);
}, 240_000);
