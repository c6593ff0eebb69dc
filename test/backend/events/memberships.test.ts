import { accountEndpoints } from '@everyroll/contract/accounts';
import type { EndpointInput } from '@everyroll/contract/endpoint';
import type { Event } from '@everyroll/contract/events';
import { inviteEndpoints } from '@everyroll/contract/invites';
import { membershipEndpoints } from '@everyroll/contract/memberships';
import { getConsentedRange } from '@everyroll/contract/rules/eligibility';
import { countBy, range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';

import { createTestClient } from '../../support/api-client';
import {
  fetchEvent,
  fetchInvitePreview,
  fetchMedia,
  getTestRange,
  leaveEvent,
  removeMember,
  updateEvent,
  updateMemberRole,
} from '../../support/events/requests';
import { insertNameOnlyUser } from '../../support/events/server-state';
import {
  createEvent,
  createUser,
  joinEvent,
  uploadProcessedMedia,
  type TestUser,
} from '../../support/fixtures';
import { deleteMedia } from '../../support/media/requests';
import { excludeOwnItems } from '../../support/sharing/requests';
import { startSuiteServer } from '../../support/suite-server';
import { openLiveSocket } from '../../support/test-socket';

const server = await startSuiteServer();
const host = await createUser(server, 'Hana Host');
const guest = await createUser(server, 'Gil Guest');

type JoinOptions = EndpointInput<typeof membershipEndpoints.joinEvent>['body'];

function joinByCode(client: Pick<TestUser, 'callEndpoint'>, code: string, body: JoinOptions = {}) {
  return client.callEndpoint(membershipEndpoints.joinEvent, { params: { code }, body });
}

async function createJoinedEvent() {
  const event = await createEvent(host);
  await joinEvent(guest, event);
  return event;
}

async function addMember(event: Event) {
  const member = await insertNameOnlyUser(server);
  await joinByCode(member, event.inviteCode);
  return member;
}

describe('invites', () => {
  test('the preview needs no session and shows nothing from the album', async () => {
    const event = await createJoinedEvent();
    await uploadProcessedMedia(host, event);
    expect(await fetchInvitePreview(server, event.inviteCode)).toEqual({
      ...getTestRange('14:00', '18:00'),
      title: 'Beach day',
      timeZone: 'UTC',
      status: 'live',
      coverUrl: null,
      inviteCode: event.inviteCode,
      hostName: 'Hana Host',
      memberCount: 2,
      isPublic: false,
      hasWall: false,
      allowsNameOnlyGuests: true,
    });
  });

  test('a pasted message joins like the code itself', async () => {
    const event = await createEvent(host);
    const membership = await joinByCode(guest, `Come along! ${event.inviteUrl.toLowerCase()} 🎉`);
    expect(membership).toMatchObject({ eventId: event.id, role: 'guest', autoSend: false });
  });

  test('renewing replaces the code', async () => {
    const event = await createEvent(host);
    const { inviteCode } = await host.callEndpoint(inviteEndpoints.renewInvite, {
      params: { id: event.id },
    });
    await expect(joinByCode(guest, event.inviteCode)).rejects.toMatchObject({ status: 404 });
    expect((await joinByCode(guest, inviteCode)).eventId).toBe(event.id);
  });
});

describe('joining', () => {
  test('200 concurrent sign-ups and joins from one address all succeed', async () => {
    const event = await createEvent(host);
    const client = createTestClient(server.url);
    const body = { displayName: 'Guest', inviteCode: event.inviteCode };
    await Promise.all(
      range(200).map(() => client.callEndpoint(accountEndpoints.signUpAsGuest, { body })),
    );
    expect((await fetchEvent(host, event)).memberCount).toBe(201);
  });

  test('a join consents to the previewed window, not to one widened since', async () => {
    const event = await createEvent(host);
    const consentedRange = getTestRange('14:00', '18:00');
    await updateEvent(host, event, getTestRange('00:00', '23:00'));
    const membership = await joinByCode(guest, event.inviteCode, { consentedRange });
    expect(getConsentedRange(membership)).toEqual(consentedRange);
  });

  test('joining again leaves the membership unchanged', async () => {
    const event = await createEvent(host);
    const membership = await joinByCode(guest, event.inviteCode);
    await updateEvent(host, event, getTestRange('00:00', '23:00'));
    expect(await joinByCode(guest, event.inviteCode, { autoSend: true })).toEqual(membership);
  });

  test('switching name-only guests off refuses only new accounts without an e-mail', async () => {
    const event = await createEvent(host);
    const member = await addMember(event);
    await updateEvent(host, event, { allowsNameOnlyGuests: false });
    await expect(addMember(event)).rejects.toMatchObject({ status: 403, code: 'email_required' });
    await joinEvent(guest, event);
    expect((await fetchEvent(member, event)).memberCount).toBe(3);
  });
});

describe('co-hosts', () => {
  test('concurrent promotions stop at five co-hosts', async () => {
    const event = await createEvent(host);
    const members = await Promise.all(range(9).map(() => addMember(event)));
    const results = await Promise.allSettled(
      members.map((member) => updateMemberRole(host, event, member, 'cohost')),
    );
    const outcomes = countBy(results, (result) =>
      result.status === 'fulfilled' ? 'promoted' : result.reason.code,
    );
    expect(outcomes).toEqual({ promoted: 5, too_many_cohosts: 4 });
  });

  test('a co-host can neither demote nor remove the host', async () => {
    const event = await createJoinedEvent();
    await updateMemberRole(host, event, guest, 'cohost');
    await expect(updateMemberRole(guest, event, host, 'guest')).rejects.toMatchObject({
      status: 403,
    });
    await expect(removeMember(guest, event, host)).rejects.toMatchObject({ status: 403 });
  });

  test('of two co-hosts who remove each other at once, one remains', async () => {
    const event = await createJoinedEvent();
    const member = await addMember(event);
    for (const cohost of [guest, member]) await updateMemberRole(host, event, cohost, 'cohost');
    await Promise.allSettled([
      removeMember(guest, event, member),
      removeMember(member, event, guest),
    ]);
    expect((await fetchEvent(host, event)).memberCount).toBe(2);
  });
});

describe('removal', () => {
  test('a removed member is told through the live socket', async () => {
    const event = await createJoinedEvent();
    const socket = await openLiveSocket(guest);
    await removeMember(host, event, guest);
    expect(await socket.waitForFrame('membership.ended')).toMatchObject({ eventId: event.id });
    socket.close();
  });

  test('a removed member can still delete their own item', async () => {
    const event = await createJoinedEvent();
    const item = await uploadProcessedMedia(guest, event);
    await removeMember(host, event, guest);

    await deleteMedia(guest, item);

    await expect(fetchMedia(host, item)).rejects.toMatchObject({ status: 404 });
  });

  test('a removed account cannot join again', async () => {
    const event = await createJoinedEvent();
    await removeMember(host, event, guest);
    await expect(joinEvent(guest, event)).rejects.toMatchObject({ status: 403 });
  });
});

describe('leaving', () => {
  test('a member who left can join again, as a guest', async () => {
    const event = await createJoinedEvent();
    await updateMemberRole(host, event, guest, 'cohost');
    await leaveEvent(guest, event);
    expect((await joinEvent(guest, event)).role).toBe('guest');
  });

  test('items that a member kept out of the public album stay out when they join again', async () => {
    const event = await createJoinedEvent();
    await excludeOwnItems(guest, event);
    await leaveEvent(guest, event);

    expect((await joinEvent(guest, event)).excludedFromPublic).toBe(true);
  });

  test('the event passes to a co-host before an earlier guest', async () => {
    const event = await createJoinedEvent();
    const cohost = await addMember(event);
    await updateMemberRole(host, event, cohost, 'cohost');
    await leaveEvent(host, event);
    expect(await fetchEvent(cohost, event)).toMatchObject({
      hostId: cohost.id,
      membership: { role: 'host' },
    });
  });

  test('without co-hosts, the event passes to the earliest member', async () => {
    const event = await createJoinedEvent();
    await addMember(event);
    await leaveEvent(host, event);
    expect((await fetchEvent(guest, event)).hostId).toBe(guest.id);
  });

  test('the only member cannot leave', async () => {
    await expect(leaveEvent(host, await createEvent(host))).rejects.toMatchObject({
      code: 'only_member',
    });
  });

  test('deleting an account deletes only its events without another member', async () => {
    const user = await createUser(server);
    const [sharedEvent, unsharedEvent] = await Promise.all([createEvent(user), createEvent(user)]);
    await joinEvent(guest, sharedEvent);
    await user.callEndpoint(accountEndpoints.deleteAccount);
    expect(await fetchEvent(guest, sharedEvent)).toMatchObject({
      hostId: guest.id,
      memberCount: 1,
    });
    await expect(fetchInvitePreview(server, unsharedEvent.inviteCode)).rejects.toMatchObject({
      status: 404,
    });
  });
});
