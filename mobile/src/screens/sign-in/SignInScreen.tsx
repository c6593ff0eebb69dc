import { accountEndpoints, type RecoveryPurpose } from '@everyroll/contract/accounts';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { z } from 'zod';

import {
  createNextKeyProps,
  createSubmitKeyProps,
  EMAIL_INPUT,
} from '@/components/accounts/input-props';
import { BackHeader } from '@/components/ui/BackHeader';
import { Button } from '@/components/ui/Button';
import { PageTitle } from '@/components/ui/PageTitle';
import { Screen } from '@/components/ui/Screen';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { TextField } from '@/components/ui/TextField';
import { useSignIn } from '@/hooks/use-sign-in';
import type { ScreenProps } from '@/navigation/root-stack';

const { logIn } = accountEndpoints;

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation('accounts');
  const form = useForm({
    resolver: zodResolver(logIn.body),
    defaultValues: { email: '', password: '' },
  });
  const signIn = useSignIn((api, body: z.infer<typeof logIn.body>) =>
    api.callEndpoint(logIn, { body }),
  );
  const submitForm = form.handleSubmit((values) => signIn.mutate(values));

  function openRecovery(purpose: RecoveryPurpose) {
    navigation.navigate('Recovery', { purpose, email: form.getValues('email') });
  }

  return (
    <Screen header={<BackHeader />}>
      <PageTitle title={t('signIn.title')} subtitle={t('signIn.subtitle')} />
      <TextField
        control={form.control}
        name="email"
        label={t('fields.email')}
        {...EMAIL_INPUT}
        {...createNextKeyProps(() => form.setFocus('password'))}
      />
      <TextField
        isPassword
        control={form.control}
        name="password"
        label={t('fields.password')}
        autoComplete="current-password"
        {...createSubmitKeyProps(submitForm)}
      />
      <SubmitButton label={t('signIn.submit')} mutation={signIn} onSubmit={submitForm} />
      <View>
        <Button
          isCompact
          variant="text"
          label={t('signIn.useCode')}
          onPress={() => openRecovery('sign-in')}
        />
        <Button
          isCompact
          variant="mutedText"
          label={t('signIn.forgotPassword')}
          onPress={() => openRecovery('reset-password')}
        />
      </View>
    </Screen>
  );
}
