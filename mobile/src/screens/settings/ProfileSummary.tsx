import { accountEndpoints } from '@everyroll/contract/accounts';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useAccount } from '@/hooks/use-account';
import { useFormatters } from '@/hooks/use-formatters';
import { useIsTextLarge } from '@/hooks/use-is-text-large';
import { useServices } from '@/hooks/use-runtime';
import { useRootNavigation } from '@/navigation/root-stack';
import { queryKeys } from '@/services/api/query-keys';
import { RADII } from '@/styles/metrics';

function StatisticTile({ value, label }: { value: number | undefined; label: string }) {
  const { formatNumber } = useFormatters();
  return (
    <Card accessible style={styles.tile}>
      <AppText variant="title" numberOfLines={1} adjustsFontSizeToFit>
        {value === undefined ? '–' : formatNumber(value)}
      </AppText>
      <AppText variant="caption" color="textSecondary" isCentered>
        {label}
      </AppText>
    </Card>
  );
}

export function ProfileSummary() {
  const { t } = useTranslation('settings');
  const { api } = useServices();
  const account = useAccount();
  const isTextLarge = useIsTextLarge();
  const navigation = useRootNavigation();
  const { data: statistics } = useQuery({
    queryKey: [...queryKeys.account, 'statistics'],
    queryFn: () => api.callEndpoint(accountEndpoints.getStatistics),
    // The tab stays mounted, so the counts are refetched whenever it regains focus.
    enabled: useIsFocused(),
    staleTime: 0,
    meta: { isPersisted: true },
  });
  return (
    <>
      <Touchable
        aria-label={t('editProfile')}
        onPress={() => navigation.navigate('EditProfile')}
        style={styles.profile}
      >
        {!isTextLarge && <Avatar user={account} size={80} />}
        <View style={styles.names}>
          <AppText variant="title" numberOfLines={2}>
            {account.displayName}
          </AppText>
          <AppText variant="bodySmall" color="textCaption" numberOfLines={1}>
            {account.email ?? t('nameOnly')}
          </AppText>
        </View>
        <Icon name="chevron-right" color="textCaption" />
      </Touchable>
      <View style={styles.tiles}>
        <StatisticTile
          value={statistics?.eventCount}
          label={t('statistics.events', { count: statistics?.eventCount ?? 0 })}
        />
        <StatisticTile value={statistics?.mediaCount} label={t('statistics.shared')} />
        <StatisticTile
          value={statistics?.heartCount}
          label={t('statistics.hearts', { count: statistics?.heartCount ?? 0 })}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  profile: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  names: { flex: 1, gap: 2 },
  tiles: { flexDirection: 'row', gap: 10 },
  tile: {
    flex: 1,
    paddingHorizontal: 4,
    paddingVertical: 18,
    gap: 2,
    borderRadius: RADII.banner,
    alignItems: 'center',
  },
});
