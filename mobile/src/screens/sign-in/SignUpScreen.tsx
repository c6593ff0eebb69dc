import { accountEndpoints, MIN_PASSWORD_LENGTH } from '@everyroll/contract/accounts';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import {
  createNextKeyProps,
  createSubmitKeyProps,
  EMAIL_INPUT,
  NAME_INPUT,
} from '@/components/accounts/input-props';
import { BackHeader } from '@/components/ui/BackHeader';
import { Button } from '@/components/ui/Button';
import { PageTitle } from '@/components/ui/PageTitle';
import { Screen } from '@/components/ui/Screen';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { TextField } from '@/components/ui/TextField';
import { useSignIn } from '@/hooks/use-sign-in';
import type { ScreenProps } from '@/navigation/root-stack';

const { signUp } = accountEndpoints;

export function SignUpScreen({ navigation }: ScreenProps<'SignUp'>) {
  const { t } = useTranslation('accounts');
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(signUp.body),
    defaultValues: { displayName: '', email: '', password: '' },
  });
  const registration = useSignIn((api, body: z.infer<typeof signUp.body>) =>
    api.callEndpoint(signUp, { body }),
  );
  const submitForm = handleSubmit((values) => registration.mutate(values));
  return (
    <Screen header={<BackHeader />}>
      <PageTitle title={t('signUp.title')} subtitle={t('signUp.subtitle')} />
      <TextField
        control={control}
        name="displayName"
        label={t('fields.name')}
        hint={t('fields.nameHint')}
        {...NAME_INPUT}
        {...createNextKeyProps(() => setFocus('email'))}
      />
      <TextField
        control={control}
        name="email"
        label={t('fields.email')}
        {...EMAIL_INPUT}
        {...createNextKeyProps(() => setFocus('password'))}
      />
      <TextField
        isPassword
        control={control}
        name="password"
        label={t('fields.password')}
        hint={t('fields.passwordHint', { count: MIN_PASSWORD_LENGTH })}
        autoComplete="new-password"
        {...createSubmitKeyProps(submitForm)}
      />
      <SubmitButton label={t('signUp.submit')} mutation={registration} onSubmit={submitForm} />
      <Button
        isCompact
        variant="text"
        label={t('signUp.signInInstead')}
        onPress={() => navigation.replace('SignIn')}
      />
    </Screen>
  );
}
