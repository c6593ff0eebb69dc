import { IMAGE_MAX_EDGES, imageEndpoints } from '@everyroll/contract/images';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useAccount } from '@/hooks/use-account';
import { useServices } from '@/hooks/use-runtime';
import { queryKeys } from '@/services/api/query-keys';
import { confirmAction } from '@/stores/confirmation-store';

export function AvatarEditor() {
  const { t } = useTranslation('settings');
  const { api, device, queryClient } = useServices();
  const account = useAccount();
  const { data: status } = useQuery({
    queryKey: [...queryKeys.account, 'avatar'],
    queryFn: () => api.callEndpoint(imageEndpoints.getAvatarStatus),
  });

  async function replaceAvatar() {
    const file = await device.picker.pickImage({ maxEdge: IMAGE_MAX_EDGES.avatar });
    if (!file) return;
    await api
      .uploadFile(imageEndpoints.uploadAvatar, { file })
      .finally(() => void device.files.deleteFile(file));
  }

  async function removeAvatar() {
    const isConfirmed = await confirmAction({
      title: t('profile.removeTitle'),
      message: t('profile.removeMessage'),
      confirmLabel: t('profile.removePhoto'),
      isDestructive: true,
    });
    if (isConfirmed) await api.callEndpoint(imageEndpoints.deleteAvatar);
  }

  const refetchAccount = () => queryClient.invalidateQueries({ queryKey: queryKeys.account });
  const replacement = useMutation({ mutationFn: replaceAvatar, onSuccess: refetchAccount });
  const removal = useMutation({ mutationFn: removeAvatar, onSuccess: refetchAccount });
  const hasAvatar = account.avatarUrl !== null;
  return (
    <>
      <View style={styles.editor}>
        <Avatar user={account} size={120} />
        <View style={styles.actions}>
          <Button
            isCompact
            variant="text"
            icon="camera-outline"
            label={t(hasAvatar ? 'profile.changePhoto' : 'profile.addPhoto')}
            isLoading={replacement.isPending}
            onPress={replacement.mutate}
          />
          {hasAvatar && (
            <Button
              isCompact
              variant="mutedText"
              label={t('profile.removePhoto')}
              onPress={removal.mutate}
            />
          )}
        </View>
      </View>
      {status?.moderation === 'pending' && (
        <Banner icon="timer-sand" message={t('profile.photoPending')} />
      )}
      {status?.moderation === 'blocked' && (
        <Banner tone="danger" icon="eye-off-outline" message={t('profile.photoBlocked')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  editor: { alignItems: 'center', gap: 8 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
