import type { GalleryItem } from '@everyroll/contract/gallery';
import { formatHashtags } from '@everyroll/contract/rules/hashtags';
import { compact } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { PersonTags } from '@/components/faces/PersonTags';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatters } from '@/hooks/use-formatters';
import { useServices } from '@/hooks/use-runtime';
import { useRootNavigation } from '@/navigation/root-stack';
import { replaceGalleryFilters } from '@/stores/gallery-filter-store';
import { SIZES } from '@/styles/metrics';
import { MAX_OVERLAY_FONT_SCALE } from '@/styles/typography';

import { HashtagSheet } from './HashtagSheet';

function Hashtags({ item }: { item: GalleryItem }) {
  const { t } = useTranslation('gallery');
  const navigation = useRootNavigation();
  const isOwnItem = item.uploaderId === useServices().userId;
  const [isEditing, setIsEditing] = useState(false);
  if (item.hashtags.length === 0 && !isOwnItem) return null;

  function filterByHashtag(hashtag: string) {
    // The viewer closes first, because a new filter closes the feed that it shows.
    navigation.popTo('EventHome', { eventId: item.eventId, tab: 'gallery' });
    replaceGalleryFilters(item.eventId, 'hashtag', hashtag, formatHashtags([hashtag]));
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.hashtags}
    >
      {item.hashtags.map((hashtag) => (
        <Touchable key={hashtag} onPress={() => filterByHashtag(hashtag)} style={styles.link}>
          <AppText variant="label" color="onMedia" maxFontSizeMultiplier={MAX_OVERLAY_FONT_SCALE}>
            {formatHashtags([hashtag])}
          </AppText>
        </Touchable>
      ))}
      {isOwnItem && (
        <>
          <Touchable onPress={() => setIsEditing(true)} style={styles.link}>
            <Icon name="pencil-outline" size={16} color="onMediaSecondary" />
            <AppText
              variant="bodySmall"
              color="onMediaSecondary"
              maxFontSizeMultiplier={MAX_OVERLAY_FONT_SCALE}
            >
              {t(item.hashtags.length > 0 ? 'hashtags.edit' : 'hashtags.add')}
            </AppText>
          </Touchable>
          <HashtagSheet item={item} isVisible={isEditing} onDismiss={() => setIsEditing(false)} />
        </>
      )}
    </ScrollView>
  );
}

interface ViewerCaptionProps {
  item: GalleryItem;
  timeZone: string;
  /** False for a hidden item, and for an item in an event that the user has left. */
  isInAlbum: boolean;
}

export function ViewerCaption({ item, timeZone, isInAlbum }: ViewerCaptionProps) {
  const { formatDateTime } = useFormatters(timeZone);
  return (
    <View style={styles.caption}>
      {isInAlbum && <PersonTags item={item} />}
      <View style={styles.text}>
        <AppText
          variant="kicker"
          color="onMediaSecondary"
          maxFontSizeMultiplier={MAX_OVERLAY_FONT_SCALE}
          numberOfLines={2}
        >
          {compact([formatDateTime(item.capturedAt), item.subEventName]).join(' · ')}
        </AppText>
        <AppText
          role="heading"
          variant="title"
          color="onMedia"
          maxFontSizeMultiplier={MAX_OVERLAY_FONT_SCALE}
          numberOfLines={2}
        >
          {item.uploaderName}
        </AppText>
      </View>
      {isInAlbum && <Hashtags item={item} />}
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { pointerEvents: 'box-none' },
  text: { paddingTop: 8, gap: 4, pointerEvents: 'none' },
  hashtags: { gap: 14 },
  link: {
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
  },
});
