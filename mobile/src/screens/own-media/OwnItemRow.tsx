import type { OwnItem } from '@everyroll/contract/gallery';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MediaThumbnail } from '@/components/gallery/MediaThumbnail';
import { ReviewRequestButton } from '@/components/inbox/ReviewRequestButton';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { IconWell } from '@/components/ui/IconWell';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatters } from '@/hooks/use-formatters';
import { translateSentence } from '@/i18n/error-messages';
import { useRootNavigation } from '@/navigation/root-stack';

const THUMBNAIL_SIZE = 76;

export function OwnItemRow({ item, onDelete }: { item: OwnItem; onDelete: () => void }) {
  const { t } = useTranslation('gallery');
  const navigation = useRootNavigation();
  const time = useFormatters(item.timeZone).formatDateTime(item.capturedAt);
  const label = t(`ownItems.label.${item.kind}`, { time });
  const isProcessing = item.state === 'processing';
  const reasons = compact([
    isProcessing && t('ownItems.processing'),
    item.moderation === 'blocked' && t('ownItems.blocked'),
    item.isOutsideWindow && t('ownItems.outsideWindow'),
    item.failureMessage && translateSentence(item.failureMessage),
  ]);

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        {item.thumbhash === null ? (
          <IconWell
            size={THUMBNAIL_SIZE}
            icon={isProcessing ? 'timer-sand' : 'image-broken-variant'}
            tone={isProcessing ? 'neutral' : 'warning'}
          />
        ) : (
          <Touchable
            aria-label={label}
            onPress={() =>
              navigation.navigate('MediaViewer', { eventId: item.eventId, mediaId: item.id })
            }
          >
            <MediaThumbnail item={item} style={styles.thumbnail} />
          </Touchable>
        )}
        <View style={styles.text}>
          <AppText variant="rowTitle" numberOfLines={2}>
            {item.eventTitle}
          </AppText>
          <AppText variant="bodySmall" color="textCaption">
            {time}
          </AppText>
          {reasons.map((reason) => (
            <AppText
              key={reason}
              variant="label"
              color={isProcessing ? 'accentText' : 'warningText'}
            >
              {reason}
            </AppText>
          ))}
        </View>
        <IconButton
          icon="trash-can-outline"
          iconColor="dangerText"
          label={t('ownItems.delete', { label })}
          onPress={onDelete}
        />
      </View>
      {item.moderation === 'blocked' && <ReviewRequestButton key={item.id} item={item} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: 8, gap: 8 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: 24 },
  text: { flex: 1, gap: 2 },
});
