import type { RecapKind } from '@everyroll/contract/recaps';

import { RecapPlayerScreen } from '@/screens/recap/player/RecapPlayerScreen';

import { RootStack } from './root-stack';

export type RecapRoutes = { RecapPlayer: { eventId: string; kind: RecapKind } };

export const recapScreens = (
  <RootStack.Screen
    name="RecapPlayer"
    component={RecapPlayerScreen}
    getId={({ params }) => `${params.eventId}:${params.kind}`}
    // Dragging the scrubber would compete with the back gesture.
    options={{ animation: 'fade', gestureEnabled: false }}
  />
);
