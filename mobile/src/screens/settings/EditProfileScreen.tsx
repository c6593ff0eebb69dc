import { accountEndpoints, profileSchema } from '@everyroll/contract/accounts';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createSubmitKeyProps, NAME_INPUT } from '@/components/accounts/input-props';
import { FormHeader } from '@/components/ui/FormHeader';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { useAccount } from '@/hooks/use-account';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useServices } from '@/hooks/use-runtime';
import type { ScreenProps } from '@/navigation/root-stack';
import { queryKeys } from '@/services/api/query-keys';

import { AvatarEditor } from './AvatarEditor';

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>) {
  const { t } = useTranslation(['settings', 'accounts']);
  const { api, queryClient } = useServices();
  const { displayName } = useAccount();
  const form = useForm({ resolver: zodResolver(profileSchema), defaultValues: { displayName } });
  const { allowNavigation } = useDiscardGuard(form.formState.isDirty);
  const update = useMutation({
    mutationFn: (body: { displayName: string }) =>
      api.callEndpoint(accountEndpoints.updateAccount, { body }),
    meta: { showsOwnError: true },
    onSuccess(account) {
      queryClient.setQueryData(queryKeys.account, account);
      allowNavigation();
      if (navigation.isFocused()) navigation.goBack();
    },
  });
  const submitForm = form.handleSubmit((values) => update.mutate(values));
  return (
    <Screen
      header={
        <FormHeader
          title={t('editProfile')}
          fieldErrors={form.formState.errors}
          mutation={update}
          onSave={() => void submitForm()}
        />
      }
    >
      <AvatarEditor />
      <TextField
        control={form.control}
        name="displayName"
        label={t('accounts:fields.name')}
        hint={t('accounts:fields.nameHint')}
        {...NAME_INPUT}
        {...createSubmitKeyProps(submitForm)}
      />
    </Screen>
  );
}
