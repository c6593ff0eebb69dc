import { emailProofSchema, type EmailProof } from '@everyroll/contract/accounts';
import { zodResolver } from '@hookform/resolvers/zod';
import type { UseMutationResult } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SubmitButton } from '@/components/ui/SubmitButton';
import { TextField } from '@/components/ui/TextField';

import { CODE_INPUT, createSubmitKeyProps } from './input-props';

interface CodeFormProps {
  email: string;
  submitLabel: string;
  mutation: UseMutationResult<void, Error, EmailProof>;
}

export function CodeForm({ email, submitLabel, mutation }: CodeFormProps) {
  const { t } = useTranslation('accounts');
  const form = useForm({
    resolver: zodResolver(emailProofSchema),
    defaultValues: { email, code: '' },
  });
  const submitForm = form.handleSubmit((proof) => mutation.mutate(proof));
  return (
    <>
      <TextField
        control={form.control}
        name="code"
        label={t('fields.code')}
        {...CODE_INPUT}
        {...createSubmitKeyProps(submitForm)}
      />
      <SubmitButton label={submitLabel} mutation={mutation} onSubmit={submitForm} />
    </>
  );
}
