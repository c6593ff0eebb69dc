import type { Event } from '@everyroll/contract/events';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import {
  useAreUploadsOpen,
  useConsentState,
  useEventConsent,
  useQueueEntries,
} from '@/hooks/use-auto-send';
import { useFormatters } from '@/hooks/use-formatters';
import { useServices } from '@/hooks/use-runtime';
import { useRootNavigation } from '@/navigation/root-stack';
import { hasUnansweredTime } from '@/services/auto-send/consent/consent-state';
import { toKnownEvent } from '@/services/auto-send/storage/known-events';
import { showErrorToast } from '@/stores/toast-store';
import { SIZES } from '@/styles/metrics';

import { LibraryAccessButtons } from './LibraryAccessButtons';
import { ReviewBanner } from './ReviewBanner';

function AddedTimeBanner({ event }: { event: Event }) {
  const { t } = useTranslation('autoSend');
  const navigation = useRootNavigation();
  const { autoSend } = useServices();
  const { formatRange } = useFormatters(event.timeZone);
  const acceptance = useMutation({
    async mutationFn() {
      await autoSend.acceptWindow(event);
      await autoSend.scanLibrary();
      if (autoSend.needsReview(event.id)) navigation.navigate('ReviewItems', { eventId: event.id });
    },
  });
  return (
    <Banner
      icon="clock-plus-outline"
      title={t('addedTime.title')}
      message={t('addedTime.message', { range: formatRange(event) })}
    >
      <Button isCompact label={t('addedTime.accept')} onPress={acceptance.mutate} />
      <Button
        isCompact
        variant="canvas"
        label={t('addedTime.decline')}
        onPress={() => void autoSend.declineWindow(event).catch(showErrorToast)}
      />
    </Banner>
  );
}

/** What auto-send needs from the member. Renders nothing while all is well. */
export function AutoSendNotices({ event }: { event: Event }) {
  const { t } = useTranslation('autoSend');
  const { libraryAccess } = useConsentState();
  const { consent } = useEventConsent(event);
  const areUploadsOpen = useAreUploadsOpen(event);
  const reviewCount = useQueueEntries(event.id).filter(({ group }) => group === 'review').length;
  if (!consent?.isEnabled || !areUploadsOpen) return null;

  const hasAddedTime = hasUnansweredTime(consent, toKnownEvent(event));
  if (!hasAddedTime && reviewCount === 0 && libraryAccess === 'full') return null;
  return (
    <View style={styles.notices}>
      {reviewCount > 0 && <ReviewBanner eventId={event.id} count={reviewCount} />}
      {hasAddedTime && <AddedTimeBanner event={event} />}
      {libraryAccess !== 'full' && (
        <Banner
          icon="image-lock-outline"
          title={t(`access.${libraryAccess}.title`)}
          message={t(`access.${libraryAccess}.message`)}
        >
          <LibraryAccessButtons isInBanner eventId={event.id} access={libraryAccess} />
        </Banner>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { paddingHorizontal: SIZES.margin, gap: 8 },
});
