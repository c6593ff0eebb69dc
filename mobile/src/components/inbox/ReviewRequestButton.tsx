import { inboxEndpoints } from '@everyroll/contract/inbox';
import type { Media } from '@everyroll/contract/media';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { useServices } from '@/hooks/use-runtime';
import { confirmAction } from '@/stores/confirmation-store';

/** Lets the uploader of a blocked item ask for a review, and then shows the review's state. */
export function ReviewRequestButton({ item }: { item: Media }) {
  const { t } = useTranslation('inbox', { keyPrefix: 'review' });
  const { api } = useServices();
  const request = useMutation({
    mutationFn: (id: string) => api.callEndpoint(inboxEndpoints.requestReview, { params: { id } }),
  });

  async function confirmRequest() {
    const isConfirmed = await confirmAction({
      title: t('confirmTitle'),
      message: t('confirmMessage'),
      confirmLabel: t('confirm'),
    });
    if (isConfirmed) request.mutate(item.id);
  }

  if (item.moderation !== 'blocked') return null;
  // A list may reuse this component for another item.
  const wasJustRequested = request.isSuccess && request.variables === item.id;
  const review = item.review ?? (wasJustRequested ? 'requested' : null);
  if (review)
    return (
      <AppText variant="label" color="textSecondary">
        {t(review)}
      </AppText>
    );
  return (
    <Button
      isCompact
      variant="secondary"
      icon="eye-outline"
      label={t('action')}
      isLoading={request.isPending}
      onPress={() => void confirmRequest()}
    />
  );
}
