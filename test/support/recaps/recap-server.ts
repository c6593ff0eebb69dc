import { createDiskStorage } from '@everyroll/backend/integrations/storage/disk-storage';
import { enqueueDueRecapBuilds } from '@everyroll/backend/services/recaps/recap-schedule';

import { fetchEvent } from '../events/requests';
import { createEventWithGuest, getTestTime, type TestUser } from '../fixtures';
import type { TestServer } from '../test-server';
import { waitUntil } from '../wait-until';
import { createCachingFilmEncoder } from './caching-film-encoder';
import type { Marker } from './film-inspection';
import { SMALL_FILM_VARIABLES, uploadMarkedPhotos } from './recap-fixtures';

/** The events of most tests have the same title and photos, so all files share one cache. */
export const RECAP_SERVER_OPTIONS = {
  variables: SMALL_FILM_VARIABLES,
  integrations: { filmEncoder: createCachingFilmEncoder() },
};

/** Sets the clock to `HH:mm` on the test day, and processes the deadlines that are then due. */
export async function advanceClock(server: TestServer, timeOfDay: string): Promise<void> {
  server.clock.setTime(getTestTime(timeOfDay));
  await server.runSweeps();
}

/** Creates an event that ends at 18:00, with the guest's marked photos. */
export async function createMarkedEvent(server: TestServer, markers: Marker[]) {
  const { host, guest, event } = await createEventWithGuest(server);
  return { host, guest, event, items: await uploadMarkedPhotos(guest, event, markers) };
}

/** Moves the clock past each retry delay until the group recap has used all of its attempts. */
export async function waitUntilFailed(
  server: TestServer,
  user: TestUser,
  event: { id: string },
): Promise<void> {
  await waitUntil('the group recap has failed', async () => {
    server.clock.advanceTime(5000);
    await enqueueDueRecapBuilds(server.context);
    return (await fetchEvent(user, event)).recapStatus === 'failed';
  });
}

export async function listRecapFiles(
  { environment }: Pick<TestServer, 'environment'>,
  event: { id: string },
  collection: 'segments' | 'films',
): Promise<string[]> {
  const storage = createDiskStorage(environment.variables.MEDIA_DIR);
  const keys = [];
  for await (const key of storage.listKeys(`events/${event.id}/recap-${collection}`))
    keys.push(key);
  return keys.sort();
}
