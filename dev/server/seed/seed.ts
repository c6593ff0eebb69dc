import { eventEndpoints } from '@everyroll/contract/events';
import { imageEndpoints } from '@everyroll/contract/images';
import { membershipEndpoints } from '@everyroll/contract/memberships';
import { subDays } from 'date-fns';
import { zipObject } from 'es-toolkit';

import { SAMPLE_NAMES, type SampleName } from '../../sample-accounts';
import { drawPortrait, type PortraitStyle } from '../../scenes/portrait';
import type { AdjustableClock } from '../adjustable-clock';
import { renderJpeg } from '../scene-photos';
import { openSampleClient } from './sample-client';
import { SAMPLE_EVENTS, type SampleEvent } from './sample-events';
import { createMediaSource } from './sample-media';
import { seedAlbum } from './seed-album';
import { resolveRange, type SeedContext } from './seed-context';

const ACCOUNT_AGE_DAYS = 6;

const PORTRAIT_STYLES: Record<SampleName, PortraitStyle> = {
  Maya: { background: '#FFC2D1', skin: '#D9A074', hair: '#3A2220', hasLongHair: true },
  Theo: { background: '#A5D8FF', skin: '#A86B45', hair: '#181C33', hasLongHair: false },
  Priya: { background: '#FFE08A', skin: '#B97C50', hair: '#1F1626', hasLongHair: true },
  Jonas: { background: '#A7E8CF', skin: '#F2C4A0', hair: '#C98A3B', hasLongHair: false },
  Aiko: { background: '#D0BFFF', skin: '#F3CFAE', hair: '#241A26', hasLongHair: true },
  Noah: { background: '#FFC9A3', skin: '#C98D61', hair: '#4A2C1A', hasLongHair: false },
};

async function createAccount(serverUrl: string, name: SampleName) {
  const client = await openSampleClient(serverUrl, name, 'signUp');
  const content = await renderJpeg(drawPortrait(PORTRAIT_STYLES[name]));
  await client.uploadContent(imageEndpoints.uploadAvatar, { content });
  return client;
}

async function createEvent(context: SeedContext, event: SampleEvent): Promise<string> {
  const { clients, mediaSource } = context;
  const host = clients[event.host];
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  const { id, inviteCode } = await host.callEndpoint(eventEndpoints.createEvent, {
    body: { title: event.title, timeZone, ...resolveRange(context, event) },
  });
  const content = await mediaSource.createCover(event.cover);
  await host.uploadContent(imageEndpoints.uploadCover, { params: { id }, content });
  for (const name of event.guests) {
    await clients[name].callEndpoint(membershipEndpoints.joinEvent, {
      params: { code: inviteCode },
      body: { autoSend: true, wifiOnly: false },
    });
  }
  await host.callEndpoint(membershipEndpoints.updateMemberRole, {
    params: { id, userId: clients[event.guests[0]].userId },
    body: { role: 'cohost' },
  });
  return id;
}

/** Fills an empty server through its API, moving `clock` so that each record has a likely time. */
export async function seedServer(
  { url, clock }: { url: string; clock: AdjustableClock },
  { photoPaths = [], events = SAMPLE_EVENTS }: { photoPaths?: string[]; events?: SampleEvent[] },
) {
  const today = clock.getDate();
  const clockOffsetMs = today.getTime() - Date.now();
  clock.setTime(subDays(today, ACCOUNT_AGE_DAYS));
  const clients = await Promise.all(SAMPLE_NAMES.map((name) => createAccount(url, name)));
  const context = {
    clients: zipObject(SAMPLE_NAMES, clients),
    mediaSource: createMediaSource(photoPaths),
    clock,
    today,
  };
  for (const event of events) await seedAlbum(context, await createEvent(context, event), event);
  clock.setTime(Date.now() + clockOffsetMs);
}
