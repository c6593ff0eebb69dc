import { AlertsScreen } from '@/screens/alerts/AlertsScreen';
import { InboxScreen } from '@/screens/inbox/InboxScreen';
import { BlockedPeopleScreen } from '@/screens/settings/BlockedPeopleScreen';

import { RootStack } from './root-stack';

export type SocialRoutes = {
  Alerts: undefined;
  Inbox: { eventId: string };
  BlockedPeople: undefined;
};

export const socialScreens = (
  <>
    <RootStack.Screen name="Alerts" component={AlertsScreen} />
    <RootStack.Screen name="Inbox" component={InboxScreen} />
    <RootStack.Screen name="BlockedPeople" component={BlockedPeopleScreen} />
  </>
);
