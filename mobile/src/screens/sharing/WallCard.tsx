import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { QueryView } from '@/components/ui/QueryView';
import { Skeleton } from '@/components/ui/Skeleton';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { confirmAction } from '@/stores/confirmation-store';
import { RADII } from '@/styles/metrics';

import { LinkCard } from './LinkCard';
import { useWall } from './use-wall';

export function WallCard({ eventId }: { eventId: string }) {
  const { t } = useTranslation('sharing');
  const { query, update } = useWall(eventId);

  async function offerEnd() {
    const isConfirmed = await confirmAction({
      title: t('wall.endTitle'),
      message: t('wall.endMessage'),
      confirmLabel: t('wall.endConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) update.mutate(null);
  }

  return (
    <QueryView query={query} skeleton={<Skeleton blockCount={1} blockStyle={styles.skeleton} />}>
      {(wall) => (
        <LinkCard
          kind="wall"
          url={wall?.url ?? null}
          header={
            <SwitchRow
              icon="projector-screen-outline"
              tone="accent"
              title={t('wall.title')}
              value={(update.isPending ? update.variables : wall) !== null}
              isDisabled={update.isPending}
              onChange={(isOn) => (isOn ? update.mutate({ showsInvite: false }) : void offerEnd())}
            />
          }
        >
          {wall && (
            <SwitchRow
              title={t('wall.showsInvite')}
              description={t('wall.showsInviteDescription')}
              value={wall.showsInvite}
              isDisabled={update.isPending}
              onChange={(showsInvite) => update.mutate({ showsInvite })}
            />
          )}
        </LinkCard>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({ skeleton: { height: 164, borderRadius: RADII.card } });
