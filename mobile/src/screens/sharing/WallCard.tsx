import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ErrorState } from '@/components/ui/ErrorState';
import { ListRow } from '@/components/ui/ListRow';
import { Spinner } from '@/components/ui/Spinner';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { confirmAction } from '@/stores/confirmation-store';

import { LinkCard } from './LinkCard';
import { useWall } from './use-wall';

export function WallCard({ eventId }: { eventId: string }) {
  const { t } = useTranslation('sharing');
  const { query, update } = useWall(eventId);
  const { data: wall, error, refetch } = query;

  async function offerEnd() {
    const isConfirmed = await confirmAction({
      title: t('wall.endTitle'),
      message: t('wall.endMessage'),
      confirmLabel: t('wall.endConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) update.mutate(null);
  }

  const rowProps = {
    icon: 'projector-screen-outline',
    tone: 'accent',
    title: t('wall.title'),
  } as const;

  if (wall === undefined) {
    return (
      <LinkCard
        kind="wall"
        url={null}
        header={<ListRow {...rowProps} trailing={!error && <Spinner />} />}
      >
        {error && (
          <View style={styles.error}>
            <ErrorState isInline error={error} onRetry={() => void refetch()} />
          </View>
        )}
      </LinkCard>
    );
  }
  return (
    <LinkCard
      kind="wall"
      url={wall?.url ?? null}
      header={
        <SwitchRow
          {...rowProps}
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
  );
}

const styles = StyleSheet.create({ error: { marginTop: 16 } });
