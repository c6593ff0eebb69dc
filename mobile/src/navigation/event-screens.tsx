import { EventHomeScreen } from '@/screens/event-home/EventHomeScreen';
import type { EventTab } from '@/screens/event-home/EventTabBar';

import { RootStack } from './root-stack';

export type EventRoutes = {
  EventHome: { eventId: string; tab?: EventTab };
  EventForm: { eventId?: string } | undefined;
  Join: { code?: string } | undefined;
  Members: { eventId: string };
  SubEventForm: { eventId: string; subEventId?: string };
};

export const eventScreens = (
  <>
    <RootStack.Screen name="EventHome" component={EventHomeScreen} />
  </>
);
