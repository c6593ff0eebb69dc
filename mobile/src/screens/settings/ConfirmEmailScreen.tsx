import { accountEndpoints, type EmailProof } from '@everyroll/contract/accounts';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { CodeForm } from '@/components/accounts/CodeForm';
import { EmailCodeFlow } from '@/components/accounts/EmailCodeFlow';
import { useAccount } from '@/hooks/use-account';
import { useServices } from '@/hooks/use-runtime';
import type { ScreenProps } from '@/navigation/root-stack';
import { queryKeys } from '@/services/api/query-keys';
import { showToast } from '@/stores/toast-store';

/** Confirms, changes or, for a name-only guest, adds the account's address. */
export function ConfirmEmailScreen({ navigation }: ScreenProps<'ConfirmEmail'>) {
  const { t } = useTranslation('accounts');
  const { api, queryClient } = useServices();
  const currentEmail = useAccount().email;
  const confirmation = useMutation({
    async mutationFn(body: EmailProof) {
      queryClient.setQueryData(
        queryKeys.account,
        await api.callEndpoint(accountEndpoints.confirmEmail, { body }),
      );
      showToast(t('confirmEmail.confirmed'));
      if (navigation.isFocused()) navigation.goBack();
    },
    meta: { showsOwnError: true },
  });
  return (
    <EmailCodeFlow
      title={t(currentEmail === null ? 'confirmEmail.addTitle' : 'confirmEmail.title')}
      subtitle={t(currentEmail === null ? 'confirmEmail.addSubtitle' : 'confirmEmail.subtitle')}
      initialEmail={currentEmail}
      requestCode={(email) =>
        api.callEndpoint(accountEndpoints.requestEmailConfirmation, { body: { email } })
      }
      renderCodeForm={(email) => (
        <CodeForm email={email} submitLabel={t('confirmEmail.submit')} mutation={confirmation} />
      )}
    />
  );
}
