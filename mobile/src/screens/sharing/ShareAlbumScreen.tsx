import { buildPath } from '@everyroll/contract/endpoint';
import type { Event } from '@everyroll/contract/events';
import { pageEndpoints } from '@everyroll/contract/pages';
import { hasRole } from '@everyroll/contract/rules/roles';
import { useTranslation } from 'react-i18next';

import { EventLoader } from '@/components/events/EventLoader';
import { BackHeader } from '@/components/ui/BackHeader';
import { ListRow } from '@/components/ui/ListRow';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { PageTitle } from '@/components/ui/PageTitle';
import { Screen } from '@/components/ui/Screen';
import { useEventRefresh } from '@/hooks/use-events';
import { useServices } from '@/hooks/use-runtime';
import type { ScreenProps } from '@/navigation/root-stack';

import { LinkCard } from './LinkCard';
import { PublicAlbumCard } from './PublicAlbumCard';
import { WallCard } from './WallCard';

function ShareAlbum({ event }: { event: Event }) {
  const { t } = useTranslation('sharing');
  const { api } = useServices();
  const pullToRefresh = useEventRefresh(event.id);
  const canManage = hasRole(event.membership.role, 'cohost');
  const cardPath = buildPath(pageEndpoints.getTableCardPage.path, { code: event.inviteCode });
  return (
    <Screen header={<BackHeader />} pullToRefresh={pullToRefresh}>
      <PageTitle title={t('title')} subtitle={event.title} />
      <OfflineBanner />
      <PublicAlbumCard event={event} canManage={canManage} />
      {canManage && <WallCard eventId={event.id} />}
      {canManage && (
        <LinkCard
          kind="card"
          url={api.resolveUrl(cardPath)}
          header={<ListRow icon="qrcode" tone="accent" title={t('card.title')} />}
        />
      )}
    </Screen>
  );
}

export function ShareAlbumScreen({ route }: ScreenProps<'ShareAlbum'>) {
  return (
    <EventLoader eventId={route.params.eventId}>
      {(event) => <ShareAlbum event={event} />}
    </EventLoader>
  );
}
