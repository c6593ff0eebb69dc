import { useTranslation } from 'react-i18next';

import { AlertSettings } from '@/components/alerts/AlertSettings';
import { AutoSendSettings } from '@/components/auto-send/AutoSendSettings';
import { FaceSettingsRow } from '@/components/faces/FaceSettingsRow';
import { BlockedPeopleRow } from '@/components/inbox/BlockedPeopleRow';
import { Banner } from '@/components/ui/Banner';
import { ListRow } from '@/components/ui/ListRow';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { PageTitle } from '@/components/ui/PageTitle';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useAccount } from '@/hooks/use-account';
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';
import { useServices } from '@/hooks/use-runtime';
import { useRootNavigation } from '@/navigation/root-stack';
import { queryKeys } from '@/services/api/query-keys';

import { AccountSection } from './AccountSection';
import { ProfileSummary } from './ProfileSummary';

export function SettingsScreen() {
  const { t } = useTranslation('settings');
  const { email, isEmailConfirmed } = useAccount();
  const navigation = useRootNavigation();
  const { queryClient } = useServices();
  const pullToRefresh = usePullToRefresh(() =>
    queryClient.invalidateQueries({ queryKey: queryKeys.account }),
  );
  return (
    <Screen pullToRefresh={pullToRefresh}>
      <PageTitle title={t('title')} />
      <OfflineBanner />
      <ProfileSummary />
      {!isEmailConfirmed && (
        <Banner
          tone="accent"
          icon="email-check-outline"
          title={t(email === null ? 'email.addTitle' : 'email.confirmTitle')}
          message={t(email === null ? 'email.addMessage' : 'email.confirmMessage')}
          onPress={() => navigation.navigate('ConfirmEmail')}
        />
      )}
      <AutoSendSettings />
      <AlertSettings />
      <Section title={t('privacy.title')}>
        <FaceSettingsRow />
        <ListRow
          icon="image-multiple-outline"
          title={t('privacy.ownItems')}
          description={t('privacy.ownItemsDescription')}
          onPress={() => navigation.navigate('OwnMedia', {})}
        />
        <BlockedPeopleRow />
      </Section>
      <AccountSection />
    </Screen>
  );
}
