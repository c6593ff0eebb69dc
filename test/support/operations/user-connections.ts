import { createTestClient } from '../api-client';
import type { TestUser } from '../fixtures';

/** The same session, with its requests sent to `server`. */
export function connectUser(user: TestUser, server: { url: string }): TestUser {
  return { ...user, ...createTestClient(server.url, user.token) };
}
