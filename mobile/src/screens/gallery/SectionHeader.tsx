import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import type { GalleryFeed } from '@/services/gallery/gallery-feed';
import { SIZES } from '@/styles/metrics';

import { isScrubberVisible } from './scrubber-visibility';
import { useDateFormatter } from './use-date-formatter';
import type { Selection } from './use-selection';

interface SectionHeaderProps {
  date: string | null;
  feed: GalleryFeed;
  selection: Selection;
}

export function SectionHeader({ date, feed, selection }: SectionHeaderProps) {
  const { t } = useTranslation('gallery');
  const formatDate = useDateFormatter();
  const hasScrubber = useStore(feed.store, isScrubberVisible);
  return (
    <View style={[styles.header, hasScrubber && styles.besideScrubber]}>
      <AppText role="heading" variant="cardTitle" style={styles.title}>
        {date ? formatDate(date) : t('filters.loved')}
      </AppText>
      {!selection.isActive && (
        <Button
          isCompact
          variant="text"
          label={t('selection.start')}
          onPress={selection.startSelection}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 52,
    paddingLeft: SIZES.margin,
    paddingRight: 4,
    flexDirection: 'row',
    alignItems: 'center',
  },
  besideScrubber: { paddingRight: 28 },
  title: { flex: 1 },
});
