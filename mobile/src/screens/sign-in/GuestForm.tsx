import { accountEndpoints, profileSchema } from '@everyroll/contract/accounts';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createSubmitKeyProps, NAME_INPUT } from '@/components/accounts/input-props';
import { Button } from '@/components/ui/Button';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { TextField } from '@/components/ui/TextField';
import { useSignIn } from '@/hooks/use-sign-in';
import { useRootNavigation } from '@/navigation/root-stack';

/** Joins an event with only a name. */
export function GuestForm({ inviteCode }: { inviteCode: string }) {
  const { t } = useTranslation('accounts');
  const navigation = useRootNavigation();
  const form = useForm({
    resolver: zodResolver(profileSchema),
    defaultValues: { displayName: '' },
  });
  const registration = useSignIn((api, displayName: string) =>
    api.callEndpoint(accountEndpoints.signUpAsGuest, { body: { displayName, inviteCode } }),
  );
  const submitForm = form.handleSubmit(({ displayName }) => registration.mutate(displayName));
  return (
    <>
      <TextField
        control={form.control}
        name="displayName"
        label={t('fields.name')}
        hint={t('fields.nameHint')}
        {...NAME_INPUT}
        {...createSubmitKeyProps(submitForm)}
      />
      <SubmitButton label={t('invite.join')} mutation={registration} onSubmit={submitForm} />
      <Button
        isCompact
        variant="text"
        label={t('signUp.signInInstead')}
        onPress={() => navigation.navigate('SignIn')}
      />
    </>
  );
}
