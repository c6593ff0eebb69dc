// TODO(autosend): register these screens as <RootStack.Screen> elements.
export type UploadRoutes = { Camera: { eventId: string }; AddMedia: { eventId: string } };

export const uploadScreens = <></>;
