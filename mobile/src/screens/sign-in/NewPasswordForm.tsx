import { accountEndpoints, MIN_PASSWORD_LENGTH } from '@everyroll/contract/accounts';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { CODE_INPUT, createSubmitKeyProps } from '@/components/accounts/input-props';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { TextField } from '@/components/ui/TextField';
import { useSignIn } from '@/hooks/use-sign-in';

const { resetPassword } = accountEndpoints;

export function NewPasswordForm({ email }: { email: string }) {
  const { t } = useTranslation('accounts');
  const form = useForm({
    resolver: zodResolver(resetPassword.body),
    defaultValues: { email, code: '', password: '' },
  });
  const reset = useSignIn((api, body: z.infer<typeof resetPassword.body>) =>
    api.callEndpoint(resetPassword, { body }),
  );
  const submitForm = form.handleSubmit((values) => reset.mutate(values));
  return (
    <>
      <TextField control={form.control} name="code" label={t('fields.code')} {...CODE_INPUT} />
      <TextField
        isPassword
        control={form.control}
        name="password"
        label={t('fields.newPassword')}
        hint={t('fields.passwordHint', { count: MIN_PASSWORD_LENGTH })}
        autoComplete="new-password"
        {...createSubmitKeyProps(submitForm)}
      />
      <SubmitButton label={t('code.savePassword')} mutation={reset} onSubmit={submitForm} />
    </>
  );
}
