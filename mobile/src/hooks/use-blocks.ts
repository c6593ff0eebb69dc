import type { User } from '@everyroll/contract/accounts';
import { blockEndpoints } from '@everyroll/contract/blocks';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { queryKeys } from '@/services/api/query-keys';
import { confirmAction } from '@/stores/confirmation-store';

import { useServices } from './use-runtime';

const BLOCKS_KEY = [...queryKeys.account, 'blocks'];

type Person = Pick<User, 'id' | 'displayName'>;

export function useBlocks() {
  const { t } = useTranslation('inbox');
  const { api, queryClient } = useServices();
  const query = useQuery({
    queryKey: BLOCKS_KEY,
    queryFn: async () => (await api.callEndpoint(blockEndpoints.listBlockedUsers)).items,
  });
  const { mutate: setBlocked } = useMutation({
    mutationFn: ({ id, isBlocked }: { id: string; isBlocked: boolean }) =>
      api.callEndpoint(isBlocked ? blockEndpoints.blockUser : blockEndpoints.unblockUser, {
        params: { id },
      }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: BLOCKS_KEY }),
  });

  async function confirmBlock({ id, displayName: name }: Person) {
    const isConfirmed = await confirmAction({
      title: t('blocks.confirmTitle', { name }),
      message: t('blocks.confirmMessage'),
      confirmLabel: t('blocks.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) setBlocked({ id, isBlocked: true });
  }

  return {
    query,
    isBlocked: (userId: string) => query.data?.some(({ id }) => id === userId) ?? false,
    /** Asks first. */
    blockUser: (person: Person) => void confirmBlock(person),
    unblockUser: (userId: string) => setBlocked({ id: userId, isBlocked: false }),
  };
}
