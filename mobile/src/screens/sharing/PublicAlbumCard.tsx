import { buildPath } from '@everyroll/contract/endpoint';
import { eventEndpoints, type Event } from '@everyroll/contract/events';
import { pageEndpoints } from '@everyroll/contract/pages';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useServices } from '@/hooks/use-runtime';
import { cacheEvent } from '@/services/events/event-cache';
import { confirmAction } from '@/stores/confirmation-store';

import { LinkCard } from './LinkCard';

export function PublicAlbumCard({ event, canManage }: { event: Event; canManage: boolean }) {
  const { t } = useTranslation('sharing');
  const { api, queryClient } = useServices();
  const { id, publicSlug: slug } = event;
  const update = useMutation({
    mutationFn: (isPublic: boolean) =>
      api.callEndpoint(eventEndpoints.updateEvent, { params: { id }, body: { isPublic } }),
    onSuccess: (savedEvent) => cacheEvent(queryClient, savedEvent),
  });

  async function offerEnd() {
    const isConfirmed = await confirmAction({
      title: t('publicAlbum.endTitle'),
      message: t('publicAlbum.endMessage'),
      confirmLabel: t('publicAlbum.endConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) update.mutate(false);
  }

  const rowProps = { icon: 'web', tone: 'accent', title: t('publicAlbum.title') } as const;
  const header = canManage ? (
    <SwitchRow
      {...rowProps}
      value={update.isPending ? update.variables : event.isPublic}
      isDisabled={update.isPending}
      onChange={(isPublic) => (isPublic ? update.mutate(true) : void offerEnd())}
    />
  ) : (
    <ListRow {...rowProps} />
  );
  const url = slug && api.resolveUrl(buildPath(pageEndpoints.getAlbumPage.path, { slug }));
  return <LinkCard kind="publicAlbum" url={url} header={header} />;
}
