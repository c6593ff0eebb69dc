// TODO(events): register these screens as <RootStack.Screen> elements.
export type EventRoutes = {
  EventHome: { eventId: string; tab?: 'gallery' | 'subEvents' | 'chat' | 'recap' };
  EventForm: { eventId?: string };
  Join: { code?: string };
  Members: { eventId: string };
};

export const eventScreens = <></>;
