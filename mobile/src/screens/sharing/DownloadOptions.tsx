import type { Event } from '@everyroll/contract/events';
import type { ExportScope } from '@everyroll/contract/exports';
import { useQuery } from '@tanstack/react-query';
import { isEqual } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { Icon, type IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { QueryView } from '@/components/ui/QueryView';
import { Section } from '@/components/ui/Section';
import { Spinner } from '@/components/ui/Spinner';
import { useServices } from '@/hooks/use-runtime';
import { createFacetQuery, createFoldersQuery } from '@/services/gallery/gallery-queries';

interface DownloadOption {
  icon: IconName;
  title: string;
  itemCount: number;
  scope: ExportScope;
}

interface DownloadControls {
  /** The scope whose link is being created. */
  pendingScope: ExportScope | null;
  onDownload: (scope: ExportScope) => void;
}

function OptionRow(props: DownloadOption & DownloadControls) {
  const { icon, title, itemCount, scope, pendingScope, onDownload } = props;
  const { t } = useTranslation('events');
  return (
    <ListRow
      icon={icon}
      title={title}
      description={t('itemCount', { count: itemCount })}
      isDisabled={pendingScope !== null}
      trailing={
        isEqual(scope, pendingScope) ? (
          <Spinner />
        ) : (
          <Icon name="tray-arrow-down" color="accentText" />
        )
      }
      onPress={() => onDownload(scope)}
    />
  );
}

/** Lists the parts of the album that hold at least one item. */
export function DownloadOptions({ event, ...controls }: { event: Event } & DownloadControls) {
  const { t } = useTranslation('sharing');
  const { api } = useServices();
  const peopleQuery = useQuery(createFacetQuery(api, event.id, 'person'));
  const subEventsQuery = useQuery(createFacetQuery(api, event.id, 'subEvent'));
  const foldersQuery = useQuery(createFoldersQuery(api, event.id));
  const queries = [peopleQuery, subEventsQuery, foldersQuery];
  const combinedQuery = {
    data: peopleQuery.data &&
      subEventsQuery.data &&
      foldersQuery.data && {
        ownTags: peopleQuery.data.find(({ value }) => value === event.membership.userId),
        subEvents: subEventsQuery.data,
        folders: foldersQuery.data.filter(({ itemCount }) => itemCount > 0),
      },
    error: queries.find((query) => query.error)?.error ?? null,
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };

  return (
    <QueryView isInline query={combinedQuery}>
      {({ ownTags, subEvents, folders }) => (
        <>
          {ownTags && (
            <OptionRow
              {...controls}
              icon="face-recognition"
              title={t('download.photosOfYou')}
              itemCount={ownTags.count}
              scope={{ person: ownTags.value }}
            />
          )}
          {subEvents.length > 0 && (
            <Section title={t('download.subEvents')}>
              {subEvents.map(({ value, label, count }) => (
                <OptionRow
                  key={value}
                  {...controls}
                  icon="timeline-clock-outline"
                  title={label}
                  itemCount={count}
                  scope={{ subEvent: value }}
                />
              ))}
            </Section>
          )}
          {folders.length > 0 && (
            <Section title={t('download.folders')}>
              {folders.map(({ id, name, itemCount }) => (
                <OptionRow
                  key={id}
                  {...controls}
                  icon="folder-outline"
                  title={name}
                  itemCount={itemCount}
                  scope={{ folder: id }}
                />
              ))}
            </Section>
          )}
        </>
      )}
    </QueryView>
  );
}
