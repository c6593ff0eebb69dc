import { createContext, use } from 'react';

import type { Device } from '@/device/device';
import type { Runtime } from '@/services/runtime';
import type { AccountServices } from '@/services/session/account-services';

export const RuntimeContext = createContext<Runtime | null>(null);
export const AccountServicesContext = createContext<AccountServices | null>(null);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useRuntime must be called below <App>');
  return runtime;
}

export function useDevice(): Device {
  return useRuntime().device;
}

/** The signed-in account's API client, query client, storage and feature services. */
export function useServices(): AccountServices {
  const services = use(AccountServicesContext);
  if (!services) throw new Error('useServices must be called while an account is signed in');
  return services;
}
