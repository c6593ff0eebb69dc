import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Screen } from '@/components/ui/Screen';
import { Wordmark } from '@/components/ui/Wordmark';
import { useRuntime } from '@/hooks/use-runtime';
import { pendingInviteStore } from '@/stores/pending-invite-store';

import { AccountButtons } from './AccountButtons';
import { InviteWelcome } from './InviteWelcome';
import { WelcomeArt } from './WelcomeArt';

export function WelcomeScreen() {
  const { t } = useTranslation('accounts');
  const { inviteCode } = useStore(pendingInviteStore);
  const signOutReason = useStore(useRuntime().sessionStore, (session) =>
    session.status === 'signed-out' ? session.reason : undefined,
  );
  if (inviteCode) return <InviteWelcome inviteCode={inviteCode} />;
  return (
    <Screen>
      <Wordmark />
      {signOutReason === 'session-expired' && (
        <Banner tone="warning" icon="lock-outline" message={t('welcome.sessionExpired')} />
      )}
      {signOutReason === 'account-deleted' && (
        <Banner tone="success" icon="check-circle-outline" message={t('welcome.accountDeleted')} />
      )}
      <WelcomeArt />
      <View style={styles.headline}>
        <AppText role="heading" variant="display">
          {t('welcome.title')}
        </AppText>
        <AppText color="textSecondary">{t('welcome.message')}</AppText>
      </View>
      <AccountButtons />
    </Screen>
  );
}

const styles = StyleSheet.create({ headline: { gap: 12, marginBottom: 8 } });
