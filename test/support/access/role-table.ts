import { randomUUID } from 'node:crypto';

import { TUS_CHUNK_CONTENT_TYPE, TUS_VERSION } from '@everyroll/contract/uploads';

import { getTestRange } from '../events/requests';
import { TUS_CREATION_HEADERS, UPLOAD_FIELDS } from './resources';

/** `ok` is any status below 400, or an accepted socket. */
export type Outcome = 'ok' | number;
type Outcomes = [
  host: Outcome,
  cohost: Outcome,
  guest: Outcome,
  stranger: Outcome,
  signedOut: Outcome,
];

export interface RequestOptions {
  json?: object;
  /** Multipart fields, sent with a JPEG. */
  form?: Record<string, string>;
  text?: string;
  headers?: Record<string, string>;
  /** Who owns the resources in the path; by default a guest who is not among the callers. */
  owner?: 'guest';
}

/** `WS` is a WebSocket handshake. Placeholders name entries of RESOURCE_FACTORIES. */
export type RoleTableRow = [request: string, expected: Outcomes, options?: RequestOptions];

const ANYONE: Outcomes = ['ok', 'ok', 'ok', 'ok', 'ok'];
const USERS: Outcomes = ['ok', 'ok', 'ok', 'ok', 401];
const MEMBERS: Outcomes = ['ok', 'ok', 'ok', 404, 401];
const HOSTS: Outcomes = ['ok', 'ok', 403, 404, 401];
const HOST_ONLY: Outcomes = ['ok', 403, 403, 404, 401];
const NO_MEMBER: Outcomes = [403, 403, 403, 404, 401];
const OWNER_ONLY: Outcomes = [403, 403, 'ok', 404, 401];
const PRIVATE_TO_OWNER: Outcomes = [404, 404, 'ok', 404, 401];
/** Sign-in routes ignore the session, so every caller gets the same refusal of wrong input. */
const WRONG_CREDENTIALS: Outcomes = [401, 401, 401, 401, 401];
const INVALID_INPUT: Outcomes = [422, 422, 422, 422, 422];
const NOT_CONFIGURED: Outcomes = [404, 404, 404, 404, 404];

const range = getTestRange('14:00', '15:00');
const proof = { email: 'nobody@example.com', code: '000000', password: 'a long password' };
const tusHeaders = { 'tus-resumable': TUS_VERSION };
const chunkHeaders = {
  ...tusHeaders,
  'content-type': TUS_CHUNK_CONTENT_TYPE,
  'upload-offset': '0',
};
const mediaIds = [randomUUID()];
const owner = 'guest';

export const ROLE_TABLE: RoleTableRow[] = [
  ['GET /health', ANYONE],
  ['GET /openapi.json', ANYONE],

  ['POST /auth/signup', INVALID_INPUT, { json: {} }],
  ['POST /auth/guest', INVALID_INPUT, { json: {} }],
  ['POST /auth/login', WRONG_CREDENTIALS, { json: proof }],
  ['POST /auth/code', ANYONE, { json: { ...proof, purpose: 'sign-in' } }],
  ['POST /auth/code/login', INVALID_INPUT, { json: proof }],
  ['POST /auth/password-reset', INVALID_INPUT, { json: proof }],
  ['POST /auth/platform', INVALID_INPUT, { json: {} }],
  ['GET /auth/providers', ANYONE],
  ['GET /auth/google/start', INVALID_INPUT],
  ['GET /auth/google/callback', ANYONE],
  ['POST /auth/logout', USERS],

  ['GET /me', USERS],
  ['PATCH /me', USERS, { json: { displayName: 'Renamed' } }],
  ['DELETE /me', USERS],
  ['WS /me/live', USERS],
  ['GET /me/statistics', USERS],
  ['POST /me/email/code', USERS, { json: proof }],
  ['PUT /me/email', [422, 422, 422, 422, 401], { json: proof }],
  ['GET /me/avatar', USERS],
  ['POST /me/avatar', USERS, { form: {} }],
  ['DELETE /me/avatar', USERS],
  ['GET /users/{user}/avatars/{avatar}', MEMBERS],
  ['GET /me/media', USERS],
  ['GET /me/media-deletions', USERS],
  ['GET /me/faces', USERS],
  ['PUT /me/faces', USERS, { json: { enabled: true } }],
  ['DELETE /me/faces', USERS],
  ['GET /me/alerts', USERS],
  ['POST /me/alerts/read', USERS, { json: { ids: [] } }],
  ['GET /me/blocks', USERS],
  ['PUT /me/blocks/{user}', MEMBERS],
  ['DELETE /me/blocks/{user}', USERS],

  ['GET /events', USERS],
  ['POST /events', USERS, { json: { ...range, title: 'Picnic' } }],
  ['GET /events/{event}', MEMBERS],
  ['PATCH /events/{event}', HOSTS, { json: { title: 'Renamed' } }],
  ['DELETE /events/{event}', HOST_ONLY],
  [`GET /events/{event}/window-preview?${new URLSearchParams(range)}`, HOSTS],
  ['POST /events/{event}/cover', HOSTS, { form: {} }],
  ['DELETE /events/{event}/cover', HOSTS],
  ['GET /events/{event}/covers/{cover}', MEMBERS],
  ['GET /invites/{code}', ANYONE],
  ['GET /invites/{code}/covers/{cover}', ANYONE],
  ['POST /invites/{code}/join', USERS, { json: {} }],
  ['POST /events/{event}/invite', HOSTS],

  ['PATCH /events/{event}/membership', MEMBERS, { json: { paused: true } }],
  ['PUT /events/{event}/membership/consent', MEMBERS, { json: range }],
  ['DELETE /events/{event}/membership', MEMBERS],
  ['GET /events/{event}/members', MEMBERS],
  ['PATCH /events/{event}/members/{user}', HOSTS, { json: { role: 'cohost' } }],
  ['PATCH /events/{event}/members/{hostUser}', NO_MEMBER, { json: { role: 'guest' } }],
  ['DELETE /events/{event}/members/{user}', HOSTS],
  ['DELETE /events/{event}/members/{hostUser}', NO_MEMBER],
  ['GET /events/{event}/sub-events', MEMBERS],
  ['POST /events/{event}/sub-events', HOSTS, { json: { ...range, name: 'Ceremony' } }],
  ['PATCH /events/{event}/sub-events/{subEvent}', HOSTS, { json: { name: 'Vows' } }],
  ['DELETE /events/{event}/sub-events/{subEvent}', HOSTS],

  ['POST /events/{event}/media', MEMBERS, { form: UPLOAD_FIELDS }],
  ['OPTIONS /events/{event}/uploads', ANYONE],
  ['POST /events/{event}/uploads', MEMBERS, { headers: TUS_CREATION_HEADERS }],
  ['HEAD /events/{event}/uploads/{upload}', PRIVATE_TO_OWNER, { owner, headers: tusHeaders }],
  [
    'PATCH /events/{event}/uploads/{upload}',
    PRIVATE_TO_OWNER,
    { owner, headers: chunkHeaders, text: 'x' },
  ],
  ['DELETE /events/{event}/uploads/{upload}', PRIVATE_TO_OWNER, { owner, headers: tusHeaders }],
  ['GET /events/{event}/pending-uploads', MEMBERS],
  [
    'PUT /events/{event}/pending-uploads',
    MEMBERS,
    { json: { installationId: randomUUID(), itemCount: 3 } },
  ],

  ['GET /events/{event}/media', MEMBERS],
  ['GET /events/{event}/media-ids', MEMBERS],
  ['GET /events/{event}/timeline', MEMBERS],
  ['GET /events/{event}/facets?facet=hashtag', MEMBERS],
  ['GET /events/{event}/folders', MEMBERS],
  ['POST /events/{event}/folders', MEMBERS, { json: { name: 'Best' } }],
  ['PATCH /events/{event}/folders/{folder}', HOSTS, { json: { name: 'Best' } }],
  ['DELETE /events/{event}/folders/{folder}', HOSTS],
  ['DELETE /events/{event}/folders/{folder}', MEMBERS, { owner }],
  ['POST /events/{event}/folders/{folder}/items', HOSTS, { json: { mediaIds } }],
  ['POST /events/{event}/folders/{folder}/items/remove', HOSTS, { json: { mediaIds } }],

  ['GET /media/{item}', MEMBERS],
  ['GET /media/{blockedItem}', PRIVATE_TO_OWNER, { owner }],
  ['DELETE /media/{item}', HOSTS],
  ['DELETE /media/{item}', MEMBERS, { owner }],
  ['GET /media/{item}/details', MEMBERS],
  ['GET /media/{photo}/thumb', MEMBERS],
  ['GET /media/{photo}/preview', MEMBERS],
  ['GET /media/{photo}/original', MEMBERS],
  ['GET /media/{blockedItem}/original', PRIVATE_TO_OWNER, { owner }],
  ['GET /media/{video}/video', MEMBERS],
  ['PUT /media/{item}/heart', MEMBERS],
  ['DELETE /media/{item}/heart', MEMBERS],
  ['PUT /media/{item}/hashtags', OWNER_ONLY, { owner, json: { text: '#cake' } }],
  ['GET /media/{item}/tags', MEMBERS],
  ['PUT /media/{taggableItem}/tags/me', MEMBERS, { json: { confidence: 0.9 } }],
  ['DELETE /media/{item}/tags/me', MEMBERS],

  ['WS /events/{event}/chat', MEMBERS],
  ['GET /events/{event}/messages', MEMBERS],
  ['DELETE /events/{event}/messages/{message}', HOSTS],
  ['DELETE /events/{event}/messages/{message}', MEMBERS, { owner }],
  ['GET /events/{event}/read-position', MEMBERS],
  ['PUT /events/{event}/read-position', MEMBERS, { json: { sequence: 1 } }],
  ['GET /events/{event}/inbox', HOSTS],
  ['POST /events/{event}/messages/{message}/reports', MEMBERS, { json: {} }],
  ['POST /media/{item}/reports', MEMBERS, { json: {} }],
  ['DELETE /events/{event}/reports/{report}', HOSTS],
  ['POST /media/{blockedItem}/review', PRIVATE_TO_OWNER, { owner }],
  ['PUT /media/{itemInReview}/review', HOSTS, { owner, json: { decision: 'allowed' } }],

  ['GET /events/{event}/recaps', MEMBERS],
  ['POST /events/{event}/recaps/retry', HOSTS],
  ['POST /events/{event}/recaps/personal/retry', MEMBERS],
  ['GET /events/{event}/recaps/films/{film}', MEMBERS],

  ['POST /events/{filledEvent}/exports', MEMBERS, { json: {} }],
  ['GET /events/{filledEvent}/exports/{export}', PRIVATE_TO_OWNER, { owner }],
  ['GET /events/{event}/wall', HOSTS],
  ['PUT /events/{event}/wall', HOSTS, { json: { showsInvite: true } }],
  ['DELETE /events/{event}/wall', HOSTS],
  ['GET /w/{wall}', ANYONE],
  ['GET /walls/{wall}/playlist', ANYONE],
  ['GET /walls/{wall}/photos/{photo}', ANYONE],
  ['GET /p/{slug}', ANYONE],
  ['GET /p/{slug}/tiles', ANYONE],
  ['GET /public/{slug}/media', ANYONE],
  ['GET /public/{slug}/media/{photo}/thumb', ANYONE],
  ['GET /public/{slug}/media/{photo}/preview', ANYONE],
  ['GET /public/{slug}/media/{video}/video', ANYONE],
  ['GET /public/{slug}/covers/{cover}', ANYONE],
  ['GET /public/{slug}/recap?film={film}', ANYONE],
  ['GET /j/{code}', ANYONE],
  ['GET /card/{code}', ANYONE],
  ['GET /assets/{asset}', ANYONE],
  ['GET /.well-known/apple-app-site-association', NOT_CONFIGURED],
  ['GET /.well-known/assetlinks.json', NOT_CONFIGURED],
  ['GET /', ANYONE],
  ['GET /app', ANYONE],
  ['GET /app/{screen}', ANYONE],
];
