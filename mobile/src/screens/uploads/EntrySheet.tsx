import { mediaEndpoints } from '@everyroll/contract/media';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ItemThumbnail } from '@/components/auto-send/ItemThumbnail';
import { ReviewRequestButton } from '@/components/inbox/ReviewRequestButton';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { Sheet } from '@/components/ui/Sheet';
import { useIsWindowShort } from '@/hooks/use-is-window-short';
import { useServices } from '@/hooks/use-runtime';
import { queryKeys } from '@/services/api/query-keys';
import type { QueueEntry } from '@/services/auto-send/queue/queue-entries';
import { RADII } from '@/styles/metrics';

import { useEntryActions, type EntryAction } from './use-entry-actions';
import { useEntryText } from './use-entry-text';

function BlockedItemReview({ eventId, mediaId }: { eventId: string; mediaId: string }) {
  const { api } = useServices();
  const { data: media, error } = useQuery({
    queryKey: [...queryKeys.getEventKey(eventId), 'blockedItem', mediaId],
    queryFn: () => api.callEndpoint(mediaEndpoints.getMedia, { params: { id: mediaId } }),
    gcTime: 0,
  });
  return media ? <ReviewRequestButton item={media} /> : <ErrorBanner error={error} />;
}

function getButtonVariant(action: EntryAction, index: number) {
  if (action === 'delete' || action === 'discard') return 'danger';
  return index === 0 && action !== 'keepPrivate' ? 'primary' : 'secondary';
}

interface EntrySheetProps {
  entry: QueueEntry;
  isVisible: boolean;
  onDismiss: () => void;
}

export function EntrySheet({ entry, isVisible, onDismiss }: EntrySheetProps) {
  const { t } = useTranslation('uploads');
  const { title, reason, details } = useEntryText(entry);
  const { actions, runAction } = useEntryActions(entry);
  const isWindowShort = useIsWindowShort();
  const { item, status } = entry;

  function selectAction(action: EntryAction) {
    onDismiss();
    runAction(action);
  }

  return (
    <Sheet
      isVisible={isVisible}
      onDismiss={onDismiss}
      title={title}
      message={reason}
      footer={
        <>
          {status === 'blocked' && item.mediaId !== null && (
            <BlockedItemReview eventId={item.eventId} mediaId={item.mediaId} />
          )}
          {actions.map((action, index) => (
            <Button
              key={action}
              variant={getButtonVariant(action, index)}
              label={t(`actions.${action}`)}
              onPress={() => selectAction(action)}
            />
          ))}
        </>
      }
    >
      <ItemThumbnail item={item} style={[styles.preview, { height: isWindowShort ? 140 : 220 }]} />
      <AppText variant="bodySmall" color="textCaption">
        {details}
      </AppText>
    </Sheet>
  );
}

const styles = StyleSheet.create({ preview: { borderRadius: RADII.banner } });
