import type { EndpointInput } from '@everyroll/contract/endpoint';
import { galleryEndpoints } from '@everyroll/contract/gallery';
import { personTagEndpoints } from '@everyroll/contract/person-tags';

import type { TestUser } from '../fixtures';

type TagFields = Partial<EndpointInput<typeof personTagEndpoints.addOwnTag>['body']>;

export function setFaceConsent(user: TestUser, enabled: boolean) {
  return user.callEndpoint(personTagEndpoints.updateFaceConsent, { body: { enabled } });
}

export function addOwnTag(user: TestUser, { id }: { id: string }, fields: TagFields = {}) {
  return user.callEndpoint(personTagEndpoints.addOwnTag, {
    params: { id },
    body: { confidence: 0.9, ...fields },
  });
}

/** Lists what the person filter shows for `user`. */
export async function listTaggedIds(user: TestUser, { id }: { id: string }): Promise<string[]> {
  const { items } = await user.callEndpoint(galleryEndpoints.listMedia, {
    params: { id },
    query: { person: user.id },
  });
  return items.map((item) => item.id);
}
