import type { Media } from '@everyroll/contract/media';
import { personTagEndpoints } from '@everyroll/contract/person-tags';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { queryKeys } from '@/services/api/query-keys';
import { showToast } from '@/stores/toast-store';

import { useServices } from './use-runtime';

export function useFaceStatus() {
  const { faces, device } = useServices();
  return {
    ...useStore(faces.preferenceStore),
    canEnroll: device.faces !== undefined && device.camera !== undefined,
    enrolledAt: useStore(faces.profileStore, ({ profile }) => profile?.enrolledAt ?? null),
  };
}

export function usePersonTags({ id, eventId }: Pick<Media, 'id' | 'eventId'>) {
  const { t } = useTranslation('faces');
  const { api, device, subscribeToLiveUpdates } = useServices();
  const params = { id };
  const { data: tags, refetch } = useQuery({
    queryKey: [...queryKeys.getEventKey(eventId), 'personTags', id],
    queryFn: async () => (await api.callEndpoint(personTagEndpoints.listTags, { params })).items,
    staleTime: 0,
  });

  useEffect(
    () =>
      subscribeToLiveUpdates((update) => {
        if (update.type === 'media.changed' && update.mediaId === id) void refetch();
      }),
    [subscribeToLiveUpdates, id, refetch],
  );

  const ownTagMutation = useMutation({
    async mutationFn(isTagged: boolean) {
      const body = { confidence: 1, source: 'manual' } as const;
      if (isTagged) await api.callEndpoint(personTagEndpoints.addOwnTag, { params, body });
      else await api.callEndpoint(personTagEndpoints.removeOwnTag, { params });
    },
    async onSuccess(_result, isTagged) {
      device.haptics?.playFeedback('selection');
      if (!isTagged) showToast(t('tags.removed'));
      await refetch();
    },
  });

  return { tags, ownTagMutation };
}
