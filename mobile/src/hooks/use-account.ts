import { accountEndpoints, type Account } from '@everyroll/contract/accounts';
import { useQuery } from '@tanstack/react-query';

import { queryKeys } from '@/services/api/query-keys';

import { useServices } from './use-runtime';

export function useAccount(): Account {
  const { api, initialAccount } = useServices();
  const { data } = useQuery({
    queryKey: queryKeys.account,
    queryFn: () => api.callEndpoint(accountEndpoints.getAccount),
    meta: { isPersisted: true },
  });
  return data ?? initialAccount;
}
