import type { Event, EventFields } from '@everyroll/contract/events';
import { isAfter } from 'date-fns/isAfter';
import { isBefore } from 'date-fns/isBefore';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TimeRangeFields } from '@/components/events/TimeRangeFields';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TextField } from '@/components/ui/TextField';
import { transposeInstant } from '@/services/events/time-zones';

import { TimeZoneField } from './TimeZoneField';

export function EventFormFields({ event }: { event: Event | undefined }) {
  const { t } = useTranslation('events');
  const { control, setValue } = useFormContext<EventFields>();
  const [startAt, endAt, timeZone] = useWatch({ control, name: ['startAt', 'endAt', 'timeZone'] });
  const { field: publicField } = useController({ control, name: 'isPublic' });
  const { field: nameOnlyField } = useController({ control, name: 'allowsNameOnlyGuests' });
  const isWidened = event && (isBefore(startAt, event.startAt) || isAfter(endAt, event.endAt));

  /** Keeps the times that the fields show, as calendars do. */
  function changeTimeZone(nextTimeZone: string) {
    const options = { shouldDirty: true, shouldValidate: true };
    setValue('timeZone', nextTimeZone, options);
    setValue('startAt', transposeInstant(startAt, timeZone, nextTimeZone), options);
    setValue('endAt', transposeInstant(endAt, timeZone, nextTimeZone), options);
  }

  return (
    <>
      <TextField
        control={control}
        name="title"
        label={t('form.title')}
        placeholder={t('form.titlePlaceholder')}
        returnKeyType="done"
      />
      <TimeRangeFields
        timeZone={timeZone}
        isNew={!event}
        hint={t(isWidened ? 'form.widenedHint' : 'form.windowHint')}
      />
      <TimeZoneField value={timeZone} onChange={changeTimeZone} />
      <Section title={t('form.access')}>
        <SwitchRow
          icon="web"
          title={t('form.isPublic')}
          description={t('form.isPublicDescription')}
          value={publicField.value}
          onChange={publicField.onChange}
        />
        <SwitchRow
          icon="account-outline"
          title={t('form.nameOnly')}
          description={t('form.nameOnlyDescription')}
          value={nameOnlyField.value}
          onChange={nameOnlyField.onChange}
        />
      </Section>
    </>
  );
}
