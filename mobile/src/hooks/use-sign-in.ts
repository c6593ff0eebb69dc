import type { Session } from '@everyroll/contract/accounts';
import { useMutation } from '@tanstack/react-query';

import type { ApiClient } from '@/services/api/api-client';

import { useRuntime } from './use-runtime';

/** Starts the session that `requestSession` obtains; a null session means the user cancelled. */
export function useSignIn<Values>(
  requestSession: (api: ApiClient, values: Values) => Promise<Session | null>,
) {
  const runtime = useRuntime();
  return useMutation({
    async mutationFn(values: Values) {
      const session = await requestSession(runtime.publicApi, values);
      if (session) await runtime.startSession(session);
    },
  });
}
