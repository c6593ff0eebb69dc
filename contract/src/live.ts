import type { EndpointGroup } from './endpoint';

/** Browsers cannot set headers on a WebSocket, so they offer this subprotocol and the next. */
export const SOCKET_SUBPROTOCOL = 'everyroll';
export const SOCKET_TOKEN_SUBPROTOCOL_PREFIX = 'bearer.';

export const SOCKET_CLOSE_CODES = {
  serviceRestart: 1012,
  sessionEnded: 4401,
  accessRevoked: 4404,
} as const;

/** Every socket answers this frame with `PONG_FRAME`, so that clients can detect a dead link. */
export const PING_FRAME = '{"type":"ping"}';
export const PONG_FRAME = '{"type":"pong"}';

/** Data below an event that clients cache and refetch as a whole. */
export type EventResource =
  | 'details'
  | 'members'
  | 'subEvents'
  | 'folders'
  | 'filters'
  | 'recaps'
  | 'chat'
  | 'inbox'
  | 'pendingUploads'
  | 'wall';

export type LiveUpdate =
  /** The first frame of a connection: every later change will be delivered. */
  | { type: 'ready' }
  /** Items entered or left the `visible` state. Only `totalMediaCount` counts blocked people's. */
  | {
      type: 'album.changed';
      eventId: string;
      addedIds: string[];
      removedIds: string[];
      mediaCount: number;
      totalMediaCount: number;
    }
  /** Too many items changed to list them; refetch the album. */
  | { type: 'album.reset'; eventId: string }
  /** An item's hearts, hashtags or person tags changed, or, for its uploader, its state. */
  | { type: 'media.changed'; eventId: string; mediaId: string }
  | { type: 'resource.changed'; eventId: string; resource: EventResource }
  | { type: 'chat.changed'; eventId: string; sequence: number }
  /** The recipient joined, or is no longer a member of, an event. */
  | { type: 'membership.started'; eventId: string }
  | { type: 'membership.ended'; eventId: string }
  | { type: 'alerts.changed' }
  | { type: 'account.changed' };

export const liveEndpoints = {
  openLiveSocket: {
    method: 'GET',
    path: '/me/live',
    summary: "WebSocket that announces changes in all of the caller's events",
    access: 'user',
  },
} as const satisfies EndpointGroup;
