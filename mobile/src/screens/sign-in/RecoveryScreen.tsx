import { accountEndpoints, type EmailProof } from '@everyroll/contract/accounts';
import { useTranslation } from 'react-i18next';

import { CodeForm } from '@/components/accounts/CodeForm';
import { EmailCodeFlow } from '@/components/accounts/EmailCodeFlow';
import { useRuntime } from '@/hooks/use-runtime';
import { useSignIn } from '@/hooks/use-sign-in';
import type { ScreenProps } from '@/navigation/root-stack';

import { NewPasswordForm } from './NewPasswordForm';

/** Signs in with a mailed code, with or without setting a new password. */
export function RecoveryScreen({ route }: ScreenProps<'Recovery'>) {
  const { t } = useTranslation('accounts');
  const { publicApi } = useRuntime();
  const { purpose, email: initialEmail } = route.params;
  const isReset = purpose === 'reset-password';
  const signIn = useSignIn((api, body: EmailProof) =>
    api.callEndpoint(accountEndpoints.logInWithCode, { body }),
  );
  return (
    <EmailCodeFlow
      requiresAccount
      title={t(isReset ? 'code.resetTitle' : 'code.signInTitle')}
      subtitle={t('code.requestSubtitle')}
      initialEmail={initialEmail}
      requestCode={(email) =>
        publicApi.callEndpoint(accountEndpoints.requestCode, { body: { email, purpose } })
      }
      renderCodeForm={(email) =>
        isReset ? (
          <NewPasswordForm email={email} />
        ) : (
          <CodeForm email={email} submitLabel={t('signIn.submit')} mutation={signIn} />
        )
      }
    />
  );
}
