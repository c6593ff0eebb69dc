import type { Facet, FacetOption } from '@everyroll/contract/gallery';
import { useQuery } from '@tanstack/react-query';
import { unionBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FolderList } from '@/components/gallery/FolderList';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ListRow } from '@/components/ui/ListRow';
import { QueryView } from '@/components/ui/QueryView';
import { Sheet } from '@/components/ui/Sheet';
import { ListSkeleton } from '@/components/ui/Skeleton';
import { useAccount } from '@/hooks/use-account';
import { useMembers } from '@/hooks/use-events';
import { useServices } from '@/hooks/use-runtime';
import { useRootNavigation } from '@/navigation/root-stack';
import { createFacetQuery } from '@/services/gallery/gallery-queries';
import { setGalleryFilter } from '@/stores/gallery-filter-store';

import { useDateFormatter } from './use-date-formatter';

export type ListFilter = Facet | 'folder';

interface FacetOptionsProps {
  eventId: string;
  facet: Facet;
  onSelect: (value: string, label: string) => void;
}

function FacetOptions({ eventId, facet, onSelect }: FacetOptionsProps) {
  const { t } = useTranslation(['gallery', 'events']);
  const account = useAccount();
  const formatDate = useDateFormatter();
  const { data: members } = useMembers(eventId);
  // People can always check which photos are tagged as them, even if none are.
  const ownOption = { value: account.id, label: account.displayName, count: 0 };
  const query = useQuery({
    ...createFacetQuery(useServices().api, eventId, facet),
    select: (options) =>
      unionBy(options, facet === 'person' ? [ownOption] : [], ({ value }) => value),
  });

  function renderOption({ value, count, ...option }: FacetOption) {
    const label = facet === 'date' ? formatDate(value) : option.label;
    const selectOption = () => onSelect(value, label);
    if (facet === 'hashtag') return <Chip key={value} label={label} onPress={selectOption} />;
    const isPerson = facet === 'person' || facet === 'uploader';
    const avatarUrl = members?.find((member) => member.id === value)?.avatarUrl ?? null;
    return (
      <ListRow
        key={value}
        title={label}
        description={t('events:itemCount', { count })}
        icon={facet === 'date' ? 'calendar-blank-outline' : 'timeline-clock-outline'}
        leading={isPerson ? <Avatar user={{ displayName: label, avatarUrl }} /> : undefined}
        trailing={null}
        onPress={selectOption}
      />
    );
  }

  return (
    <QueryView isInline query={query} skeleton={<ListSkeleton rowCount={2} />}>
      {(options) =>
        options.length > 0 ? (
          <View style={facet === 'hashtag' && styles.chips}>{options.map(renderOption)}</View>
        ) : (
          <AppText color="textSecondary">{t(`filters.noOptions.${facet}`)}</AppText>
        )
      }
    </QueryView>
  );
}

interface FilterSheetProps {
  eventId: string;
  filter: ListFilter;
  isVisible: boolean;
  onDismiss: () => void;
}

export function FilterSheet({ eventId, filter, isVisible, onDismiss }: FilterSheetProps) {
  const { t } = useTranslation('gallery');
  const navigation = useRootNavigation();

  function selectValue(value: string, label: string) {
    onDismiss();
    setGalleryFilter(eventId, filter, value, label);
  }

  function openFolders() {
    onDismiss();
    navigation.navigate('Folders', { eventId });
  }

  return (
    <Sheet
      isVisible={isVisible}
      onDismiss={onDismiss}
      title={t(`filters.${filter}`)}
      footer={
        filter === 'folder' && (
          <Button variant="secondary" label={t('folders.manage')} onPress={openFolders} />
        )
      }
    >
      {filter === 'folder' ? (
        <FolderList eventId={eventId} onSelect={({ id, name }) => selectValue(id, name)} />
      ) : (
        <FacetOptions eventId={eventId} facet={filter} onSelect={selectValue} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, rowGap: 4 },
});
