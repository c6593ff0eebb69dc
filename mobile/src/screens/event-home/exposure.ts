import type { Event } from '@everyroll/contract/events';

/** Selects how to tell members that people outside the event can see its album. */
export function getExposure({ isPublic }: Event) {
  return isPublic
    ? ({ icon: 'web', textKey: 'publicAlbum' } as const)
    : ({ icon: 'projector-screen-outline', textKey: 'liveWall' } as const);
}
