import { useTranslation } from 'react-i18next';

import { InviteLoader } from '@/components/events/InviteLoader';
import { InvitePreviewCard } from '@/components/events/InvitePreviewCard';
import { AppText } from '@/components/ui/AppText';
import { PageTitle } from '@/components/ui/PageTitle';
import { Screen } from '@/components/ui/Screen';
import { useDevice } from '@/hooks/use-runtime';
import { pendingInviteStore } from '@/stores/pending-invite-store';

import { AccountButtons } from './AccountButtons';
import { GuestForm } from './GuestForm';

/** The Welcome screen for someone who opened an invite while signed out. */
export function InviteWelcome({ inviteCode }: { inviteCode: string }) {
  const { t } = useTranslation('accounts');
  // Whoever auto-sends needs an account that they can recover, to delete their items later.
  const canAutoSend = useDevice().library !== undefined;
  return (
    <Screen>
      <InviteLoader
        code={inviteCode}
        dismissal={{
          label: t('invite.dismiss'),
          onPress: () => pendingInviteStore.setState({ inviteCode: null }),
        }}
      >
        {(preview) => (
          <>
            <PageTitle title={t('invite.title')} />
            <InvitePreviewCard preview={preview} minHeight={260} />
            {preview.allowsNameOnlyGuests && !canAutoSend ? (
              <GuestForm inviteCode={inviteCode} />
            ) : (
              <>
                <AppText color="textSecondary">{t('invite.accountNeeded')}</AppText>
                <AccountButtons />
              </>
            )}
          </>
        )}
      </InviteLoader>
    </Screen>
  );
}
