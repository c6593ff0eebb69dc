import type { Event } from '@everyroll/contract/events';
import { getEventStatus } from '@everyroll/contract/rules/event-window';
import { tz } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { groupBy } from 'es-toolkit';

import { Section } from '@/components/ui/Section';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useFormatters } from '@/hooks/use-formatters';
import { useRootNavigation } from '@/navigation/root-stack';
import { findHeroEvent } from '@/services/events/event-order';

import { EventHero } from './EventHero';
import { EventRow } from './EventRow';

const TICK_INTERVAL_MS = 15_000;

export function EventList({ events }: { events: Event[] }) {
  const navigation = useRootNavigation();
  const currentTime = useCurrentTime(TICK_INTERVAL_MS);
  // Each event falls in the month of its own zone; a `yyyy-MM` key parses as UTC.
  const { formatMonth } = useFormatters('UTC');
  const heroEvent = findHeroEvent(events, currentTime);
  const eventsByMonth = groupBy(
    events.filter((event) => event !== heroEvent),
    (event) => format(event.startAt, 'yyyy-MM', { in: tz(event.timeZone) }),
  );
  const openEvent = (event: Event) => navigation.navigate('EventHome', { eventId: event.id });

  return (
    <>
      {heroEvent && <EventHero event={heroEvent} onPress={() => openEvent(heroEvent)} />}
      {Object.entries(eventsByMonth).map(([month, monthEvents]) => (
        <Section key={month} title={formatMonth(month)}>
          {monthEvents.map((event) => (
            <EventRow
              key={event.id}
              event={event}
              status={getEventStatus(event, currentTime)}
              onPress={() => openEvent(event)}
            />
          ))}
        </Section>
      ))}
    </>
  );
}
