import type { LiveUpdate } from '@everyroll/contract/live';
import type { QueryClient } from '@tanstack/react-query';

import type { Device } from '@/device/device';
import type { KeyValueStorage } from '@/device/storage';
import type { Unsubscribe } from '@/device/system';
import type { ApiClient } from '@/services/api/api-client';

/** The dependencies of a service that works for one account on this installation. */
export interface AccountScope {
  device: Device;
  installationId: string;
  userId: string;
  token: string;
  api: ApiClient;
  queryClient: QueryClient;
  /** Resolves once the current state of `queryClient` is stored. */
  saveQueryCache: () => Promise<void>;
  /** Private to this account on this installation. It survives sign-out, but not deletion. */
  storage: KeyValueStorage;
  subscribeToLiveUpdates: (listener: (update: LiveUpdate) => void) => Unsubscribe;
}

/** `shutdown` ends the process's work and keeps the session. */
export type StopReason = 'signed-out' | 'session-expired' | 'account-deleted' | 'shutdown';

/** A service is running once its factory resolves. Factories must not wait for the network. */
export interface AccountService {
  /** Works headless until done or until `signal` aborts at the end of the background window. */
  runBackgroundWork?: (signal: AbortSignal) => Promise<void>;
  /** Once this resolves, the service sends and stores nothing more. */
  stop: (reason: StopReason) => Promise<void>;
}
