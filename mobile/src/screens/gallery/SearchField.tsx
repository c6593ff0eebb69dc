import { MAX_SEARCH_LENGTH } from '@everyroll/contract/gallery';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { SearchBox } from '@/components/ui/SearchBox';
import { setGalleryFilter } from '@/stores/gallery-filter-store';
import { SIZES } from '@/styles/metrics';

const TYPING_DELAY_MS = 300;

interface SearchFieldProps {
  eventId: string;
  /** The search that the grid shows. */
  appliedText: string | undefined;
  onClose: () => void;
}

export function SearchField({ eventId, appliedText, onClose }: SearchFieldProps) {
  const { t } = useTranslation('gallery');
  // Null unless the user has typed something that is not applied yet.
  const [draftText, setDraftText] = useState<string | null>(null);

  useEffect(() => {
    if (draftText === null) return;
    const timer = setTimeout(() => {
      setGalleryFilter(eventId, 'q', draftText || undefined);
      setDraftText(null);
    }, TYPING_DELAY_MS);
    return () => clearTimeout(timer);
  }, [draftText, eventId]);

  function closeSearch() {
    setGalleryFilter(eventId, 'q', undefined);
    onClose();
  }

  return (
    <View style={styles.row}>
      <View style={styles.field}>
        <SearchBox
          role="searchbox"
          label={t('search.label')}
          placeholder={t('search.placeholder')}

          value={draftText ?? appliedText ?? ''}
          onChangeText={setDraftText}
          maxLength={MAX_SEARCH_LENGTH}
          autoFocus={!appliedText}
          autoCapitalize="none"
        />
      </View>
      <IconButton icon="close" label={t('search.close')} onPress={closeSearch} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: SIZES.margin,
    paddingTop: 4,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  field: { flex: 1 },
});
