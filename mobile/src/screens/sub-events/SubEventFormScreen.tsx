import { pick } from 'es-toolkit';

import { EventLoader } from '@/components/events/EventLoader';
import { LoadingScreen } from '@/components/ui/LoadingScreen';
import { useSubEvents } from '@/hooks/use-events';
import type { ScreenProps } from '@/navigation/root-stack';
import { suggestSubEventRange } from '@/services/events/sub-event-defaults';

import { SubEventForm } from './SubEventForm';

export function SubEventFormScreen({ route }: ScreenProps<'SubEventForm'>) {
  const { eventId, subEventId } = route.params;
  const query = useSubEvents(eventId);
  const subEvents = query.data;
  return (
    <EventLoader eventId={eventId}>
      {(event) => {
        if (!subEvents) return <LoadingScreen query={query} />;
        const subEvent = subEvents.find(({ id }) => id === subEventId);
        const initialFields = subEvent
          ? pick(subEvent, ['name', 'startAt', 'endAt'])
          : { name: '', ...suggestSubEventRange(event, subEvents) };
        return (
          <SubEventForm event={event} subEventId={subEvent?.id} initialFields={initialFields} />
        );
      }}
    </EventLoader>
  );
}
