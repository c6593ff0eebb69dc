import { emailAddressSchema } from '@everyroll/contract/accounts';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BackHeader } from '@/components/ui/BackHeader';
import { Button } from '@/components/ui/Button';
import { PageTitle } from '@/components/ui/PageTitle';
import { Screen } from '@/components/ui/Screen';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { TextField } from '@/components/ui/TextField';
import { showErrorToast, showToast } from '@/stores/toast-store';

import { createSubmitKeyProps, EMAIL_INPUT } from './input-props';

interface EmailCodeFlowProps {
  title: string;
  subtitle: string;
  initialEmail?: string | null;
  /** Whether the server mails only addresses that have an account, without saying which do. */
  requiresAccount?: boolean;
  requestCode: (email: string) => Promise<void>;
  renderCodeForm: (email: string) => ReactNode;
}

/** A screen in two steps: ask for an address and mail it a code, then ask for that code. */
export function EmailCodeFlow({
  title,
  subtitle,
  initialEmail,
  requiresAccount,
  requestCode,
  renderCodeForm,
}: EmailCodeFlowProps) {
  const { t } = useTranslation('accounts');
  const [recipient, setRecipient] = useState<string | null>(null);
  const form = useForm({
    resolver: zodResolver(emailAddressSchema),
    defaultValues: { email: initialEmail ?? '' },
  });
  const request = useMutation({ mutationFn: requestCode, meta: { showsOwnError: true } });
  const submitForm = form.handleSubmit(({ email }) =>
    request.mutate(email, { onSuccess: () => setRecipient(email) }),
  );

  function resendCode(email: string) {
    request.mutate(email, {
      onSuccess: () => showToast(t('code.resent')),
      onError: showErrorToast,
    });
  }

  if (recipient === null) {
    return (
      <Screen header={<BackHeader />}>
        <PageTitle title={title} subtitle={subtitle} />
        <TextField
          control={form.control}
          name="email"
          label={t('fields.email')}
          {...EMAIL_INPUT}
          {...createSubmitKeyProps(submitForm)}
        />
        <SubmitButton label={t('code.send')} mutation={request} onSubmit={submitForm} />
      </Screen>
    );
  }
  return (
    <Screen header={<BackHeader />}>
      <PageTitle
        title={t('code.checkTitle')}
        subtitle={t(requiresAccount ? 'code.sentIfRegistered' : 'code.sent', { email: recipient })}
      />
      {renderCodeForm(recipient)}
      <View>
        <Button
          isCompact
          variant="text"
          label={t('code.resend')}
          isLoading={request.isPending}
          onPress={() => resendCode(recipient)}
        />
        <Button
          isCompact
          variant="mutedText"
          label={t('code.changeAddress')}
          onPress={() => setRecipient(null)}
        />
      </View>
    </Screen>
  );
}
