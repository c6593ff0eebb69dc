import { exportEndpoints, type ExportScope } from '@everyroll/contract/exports';
import { inviteEndpoints } from '@everyroll/contract/invites';
import { membershipEndpoints } from '@everyroll/contract/memberships';
import { wallEndpoints } from '@everyroll/contract/wall';

import { getLastSegment } from '../access/resources';
import type { TestUser } from '../fixtures';

type Entity = { id: string };

export async function saveWall(host: TestUser, { id }: Entity, showsInvite = false) {
  const request = { params: { id }, body: { showsInvite } };
  const { url } = await host.callEndpoint(wallEndpoints.saveWall, request);
  return { url, slug: getLastSegment(url) };
}

export function revokeWall(host: TestUser, { id }: Entity) {
  return host.callEndpoint(wallEndpoints.deleteWall, { params: { id } });
}

export function createExport(user: TestUser, { id }: Entity, scope: ExportScope = {}) {
  return user.callEndpoint(exportEndpoints.createExport, { params: { id }, body: scope });
}

export function excludeOwnItems(user: TestUser, { id }: Entity) {
  const request = { params: { id }, body: { excludedFromPublic: true } };
  return user.callEndpoint(membershipEndpoints.updateMembership, request);
}

export function renewInvite(host: TestUser, { id }: Entity) {
  return host.callEndpoint(inviteEndpoints.renewInvite, { params: { id } });
}

/** Requests each path without a session. */
export function fetchStatuses(server: { url: string }, paths: string[]): Promise<number[]> {
  return Promise.all(
    paths.map(async (path) => {
      const response = await fetch(new URL(path, server.url));
      await response.arrayBuffer();
      return response.status;
    }),
  );
}
