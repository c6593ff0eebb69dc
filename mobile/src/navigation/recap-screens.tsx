// TODO(recaps): register these screens as <RootStack.Screen> elements.
export type RecapRoutes = { RecapPlayer: { eventId: string; kind: 'group' | 'personal' } };

export const recapScreens = <></>;
