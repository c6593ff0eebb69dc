import { eventFormSchema, type Event, type EventFields } from '@everyroll/contract/events';
import { zodResolver } from '@hookform/resolvers/zod';
import { addHours } from 'date-fns/addHours';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { pick } from 'es-toolkit';
import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { CoverModerationBanner } from '@/components/events/CoverModerationBanner';
import { EventLoader } from '@/components/events/EventLoader';
import { FormHeader } from '@/components/ui/FormHeader';
import { Screen } from '@/components/ui/Screen';
import type { Device } from '@/device/device';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useDevice } from '@/hooks/use-runtime';
import { useRootNavigation, type ScreenProps } from '@/navigation/root-stack';

import { CoverField, type CoverChange } from './CoverField';
import { EventFormFields } from './EventFormFields';
import { useEventSave } from './use-event-save';

const DEFAULT_DURATION_HOURS = 6;

function getInitialFields({ clock, locale }: Device, event: Event | undefined): EventFields {
  if (event) {
    return pick(event, [
      'title',
      'startAt',
      'endAt',
      'timeZone',
      'isPublic',
      'allowsNameOnlyGuests',
    ]);
  }
  const startAt = roundToNearestMinutes(clock.getTime(), { nearestTo: 30, roundingMethod: 'ceil' });
  return {
    title: '',
    startAt: startAt.toISOString(),
    endAt: addHours(startAt, DEFAULT_DURATION_HOURS).toISOString(),
    timeZone: locale.timeZone,
    isPublic: false,
    allowsNameOnlyGuests: true,
  };
}

function EventForm({ event }: { event?: Event }) {
  const { t } = useTranslation('events');
  const device = useDevice();
  const navigation = useRootNavigation();
  const [initialFields] = useState(() => getInitialFields(device, event));
  const [coverChange, setCoverChange] = useState<CoverChange>({ type: 'keep' });
  const form = useForm({
    resolver: zodResolver(eventFormSchema),
    defaultValues: initialFields,
    mode: 'onChange',
  });
  const { isDirty, errors } = form.formState;
  const { allowNavigation } = useDiscardGuard(isDirty || coverChange.type !== 'keep');
  const save = useEventSave(event?.id, initialFields);

  function closeForm(savedEvent: Event | null) {
    if (!savedEvent) return;
    device.haptics?.playFeedback('success');
    allowNavigation();
    if (event) navigation.goBack();
    else navigation.replace('EventHome', { eventId: savedEvent.id });
  }

  const submitForm = form.handleSubmit((fields) => {
    Keyboard.dismiss();
    save.mutate({ fields, coverChange }, { onSuccess: closeForm });
  });

  return (
    <Screen
      header={
        <FormHeader
          title={t(event ? 'form.editTitle' : 'form.createTitle')}
          fieldErrors={errors}
          mutation={save}
          onSave={() => void submitForm()}
        />
      }
    >
      <CoverField event={event} change={coverChange} onChange={setCoverChange} />
      {coverChange.type === 'keep' && !!event?.coverModeration && (
        <CoverModerationBanner moderation={event.coverModeration} />
      )}
      <FormProvider {...form}>
        <EventFormFields event={event} />
      </FormProvider>
    </Screen>
  );
}

export function EventFormScreen({ route }: ScreenProps<'EventForm'>) {
  const eventId = route.params?.eventId;
  if (!eventId) return <EventForm />;
  return <EventLoader eventId={eventId}>{(event) => <EventForm event={event} />}</EventLoader>;
}
