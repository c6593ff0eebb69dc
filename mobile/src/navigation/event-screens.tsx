import { EventFormScreen } from '@/screens/event-form/EventFormScreen';
import { EventHomeScreen } from '@/screens/event-home/EventHomeScreen';
import type { EventTab } from '@/screens/event-home/EventTabBar';
import { JoinScreen } from '@/screens/join/JoinScreen';
import { MembersScreen } from '@/screens/members/MembersScreen';
import { SubEventFormScreen } from '@/screens/sub-events/SubEventFormScreen';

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
    <RootStack.Screen name="EventForm" component={EventFormScreen} />
    <RootStack.Screen name="Join" component={JoinScreen} />
    <RootStack.Screen name="Members" component={MembersScreen} />
    <RootStack.Screen name="SubEventForm" component={SubEventFormScreen} />
  </>
);
