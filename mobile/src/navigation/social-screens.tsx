// TODO(social): register these screens as <RootStack.Screen> elements.
export type SocialRoutes = { Alerts: undefined; Inbox: { eventId: string } };

export const socialScreens = <></>;
