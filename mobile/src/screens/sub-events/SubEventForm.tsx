import type { Event } from '@everyroll/contract/events';
import {
  subEventEndpoints,
  subEventFormSchema,
  type SubEventFields,
} from '@everyroll/contract/sub-events';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormHeader } from '@/components/ui/FormHeader';
import { TimeRangeFields } from '@/components/events/TimeRangeFields';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useFormatters } from '@/hooks/use-formatters';
import { useServices } from '@/hooks/use-runtime';
import { useRootNavigation } from '@/navigation/root-stack';
import { queryKeys } from '@/services/api/query-keys';
import { confirmAction } from '@/stores/confirmation-store';

interface SubEventFormProps {
  event: Event;
  /** Undefined for a new sub-event. */
  subEventId: string | undefined;
  initialFields: SubEventFields;
}

export function SubEventForm({ event, subEventId, initialFields }: SubEventFormProps) {
  const { t } = useTranslation(['events', 'common']);
  const { api, queryClient } = useServices();
  const navigation = useRootNavigation();
  const { formatRange } = useFormatters(event.timeZone);
  const form = useForm({
    resolver: zodResolver(subEventFormSchema),
    defaultValues: initialFields,
    mode: 'onChange',
  });
  const { isDirty, errors } = form.formState;
  const { allowNavigation } = useDiscardGuard(isDirty);
  const { id } = event;

  function invalidateSubEvents() {
    void queryClient.invalidateQueries({ queryKey: queryKeys.getResourceKey(id, 'subEvents') });
  }

  function closeForm() {
    allowNavigation();
    navigation.goBack();
  }

  const save = useMutation({
    meta: { showsOwnError: true },
    mutationFn: (body: SubEventFields) =>
      subEventId
        ? api.callEndpoint(subEventEndpoints.updateSubEvent, { params: { id, subEventId }, body })
        : api.callEndpoint(subEventEndpoints.createSubEvent, { params: { id }, body }),
    onSuccess: invalidateSubEvents,
  });
  const deletion = useMutation({
    mutationFn: (params: { id: string; subEventId: string }) =>
      api.callEndpoint(subEventEndpoints.deleteSubEvent, { params }),
    onSuccess: invalidateSubEvents,
  });
  const submitForm = form.handleSubmit((fields) => save.mutate(fields, { onSuccess: closeForm }));

  async function confirmDeletion(params: { id: string; subEventId: string }) {
    const isConfirmed = await confirmAction({
      title: t('subEvents.deleteTitle', { name: initialFields.name }),
      message: t('subEvents.deleteMessage'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate(params, { onSuccess: closeForm });
  }

  return (
    <Screen
      header={
        <FormHeader
          title={t(subEventId ? 'subEvents.editTitle' : 'subEvents.createTitle')}
          fieldErrors={errors}
          mutation={save}
          onSave={() => void submitForm()}
        />
      }
    >
      <TextField
        control={form.control}
        name="name"
        label={t('subEvents.name')}
        placeholder={t('subEvents.namePlaceholder')}
        returnKeyType="done"
      />
      <FormProvider {...form}>
        <TimeRangeFields
          timeZone={event.timeZone}
          isNew={!subEventId}
          hint={t('subEvents.hint', { range: formatRange(event) })}
        />
      </FormProvider>
      {!!subEventId && (
        <Button
          variant="danger"
          icon="trash-can-outline"
          label={t('subEvents.delete')}
          isLoading={deletion.isPending}
          onPress={() => void confirmDeletion({ id, subEventId })}
        />
      )}
    </Screen>
  );
}
