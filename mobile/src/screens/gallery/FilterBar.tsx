import type { GalleryFilters } from '@everyroll/contract/gallery';
import { compact, partition } from 'es-toolkit';
import { useEffect, useRef, useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import type { IconName } from '@/components/ui/Icon';
import { useAccount } from '@/hooks/use-account';
import {
  setGalleryFilter,
  type ActiveFilters,
  type FilterName,
} from '@/stores/gallery-filter-store';
import { SIZES } from '@/styles/metrics';

import { FilterSheet, type ListFilter } from './FilterSheet';
import { SearchField } from './SearchField';

type FilterChip = ComponentProps<typeof Chip> & { id: string };

export function FilterBar({ eventId, filters }: { eventId: string; filters: ActiveFilters }) {
  const { t } = useTranslation('gallery');
  const account = useAccount();
  const { values, labels } = filters;
  const scrollRef = useRef<ScrollView>(null);
  const [isSearching, setIsSearching] = useState(values.q !== undefined);
  // `filter` stays set while the sheet closes.
  const [sheet, setSheet] = useState({ filter: 'person' as ListFilter, isVisible: false });

  // Selected chips come first, so the row returns to its start to keep them in view.
  useEffect(() => scrollRef.current?.scrollTo({ x: 0, animated: false }), [values]);

  function createToggleChip<Name extends FilterName>(
    id: 'you' | 'loved' | 'photo' | 'video',
    icon: IconName,
    [name, value, label]: [Name, GalleryFilters[Name], string?],
  ): FilterChip {
    const isSelected = values[name] === value;
    const onPress = () => setGalleryFilter(eventId, name, isSelected ? undefined : value, label);
    return { id, icon, label: t(`filters.${id}`), isSelected, onPress };
  }

  function createListChip(filter: ListFilter): FilterChip {
    const hasOwnChip = filter === 'person' && account.facesEnabled && values.person === account.id;
    if (values[filter] === undefined || hasOwnChip) {
      const onPress = () => setSheet({ filter, isVisible: true });
      return { id: filter, label: t(`filters.${filter}`), trailingIcon: 'chevron-down', onPress };
    }
    return {
      id: filter,
      label: labels[filter] ?? t(`filters.${filter}`),
      icon: filter === 'uploader' ? 'camera-outline' : undefined,
      trailingIcon: 'close',
      isSelected: true,
      onPress: () => setGalleryFilter(eventId, filter, undefined),
    };
  }

  const chips = compact([
    account.facesEnabled &&
      createToggleChip('you', 'face-recognition', ['person', account.id, account.displayName]),
    createToggleChip('loved', 'heart-outline', ['sort', 'loved']),
    ...(['person', 'subEvent', 'date', 'hashtag', 'folder', 'uploader'] as const).map(
      createListChip,
    ),
    createToggleChip('photo', 'image-outline', ['kind', 'photo']),
    createToggleChip('video', 'play-circle-outline', ['kind', 'video']),
  ]);

  return (
    <View>
      {isSearching && (
        <SearchField
          eventId={eventId}
          appliedText={values.q}
          onClose={() => setIsSearching(false)}
        />
      )}
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        {!isSearching && (
          <Chip icon="magnify" label={t('search.label')} onPress={() => setIsSearching(true)} />
        )}
        {partition(chips, (chip) => chip.isSelected === true)
          .flat()
          .map(({ id, ...chip }) => (
            <Chip key={id} {...chip} />
          ))}
      </ScrollView>
      <FilterSheet
        {...sheet}
        eventId={eventId}
        onDismiss={() => setSheet({ ...sheet, isVisible: false })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { paddingHorizontal: SIZES.margin, paddingVertical: 6, gap: 8 },
});
