import { eventEndpoints } from '@everyroll/contract/events';
import type { InvitePreview } from '@everyroll/contract/invites';
import { EMAIL_REQUIRED_CODE, membershipEndpoints } from '@everyroll/contract/memberships';
import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { clamp, pick } from 'es-toolkit';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { InvitePreviewCard } from '@/components/events/InvitePreviewCard';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { PageTitle } from '@/components/ui/PageTitle';
import { useEventList } from '@/hooks/use-events';
import { useServices } from '@/hooks/use-runtime';
import { useRootNavigation } from '@/navigation/root-stack';
import { ApiError } from '@/services/api/api-error';
import { cacheEvent } from '@/services/events/event-cache';

export function InviteDetails({ preview }: { preview: InvitePreview }) {
  const { t } = useTranslation('events');
  const { api, queryClient, device } = useServices();
  const navigation = useRootNavigation();
  const { height } = useWindowDimensions();
  const isFocused = useIsFocused();
  const listedEvent = useEventList().data?.find((event) => event.inviteCode === preview.inviteCode);

  const join = useMutation({
    meta: { showsOwnError: true },
    async mutationFn() {
      const { eventId } = await api.callEndpoint(membershipEndpoints.joinEvent, {
        params: { code: preview.inviteCode },
        // The consent sheet on Event home decides about auto-send.
        body: { autoSend: false, consentedRange: pick(preview, ['startAt', 'endAt']) },
      });
      return api.callEndpoint(eventEndpoints.getEvent, { params: { id: eventId } });
    },
    onSuccess(event) {
      cacheEvent(queryClient, event);
      device.haptics?.playFeedback('success');
    },
  });
  const isEmailRequired = join.error instanceof ApiError && join.error.code === EMAIL_REQUIRED_CODE;

  // A member who opens the invite again goes straight to the event, like one who has just joined.
  const joinedEventId = (join.data ?? listedEvent)?.id;
  useEffect(() => {
    if (joinedEventId && isFocused) navigation.replace('EventHome', { eventId: joinedEventId });
  }, [joinedEventId, isFocused, navigation]);

  function openEmailForm() {
    join.reset();
    navigation.navigate('ConfirmEmail');
  }

  return (
    <>
      <PageTitle title={t('join.invitedTitle')} />
      <InvitePreviewCard preview={preview} minHeight={clamp(height * 0.44, 240, 460)} />
      <ErrorBanner error={join.error} />
      {isEmailRequired ? (
        <Button label={t('join.addEmail')} onPress={openEmailForm} />
      ) : (
        <Button label={t('join.join')} isLoading={join.isPending} onPress={join.mutate} />
      )}
      <AppText variant="bodySmall" color="textSecondary" isCentered>
        {t('join.privacy')}
      </AppText>
      {preview.isPublic && (
        <Banner icon="web" title={t('publicAlbum.title')} message={t('join.publicAlbum')} />
      )}
      {preview.hasWall && (
        <Banner
          icon="projector-screen-outline"
          title={t('liveWall.title')}
          message={t('join.liveWall')}
        />
      )}
    </>
  );
}
