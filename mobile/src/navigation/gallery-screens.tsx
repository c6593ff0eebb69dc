// TODO(gallery): register these screens as <RootStack.Screen> elements.
export type GalleryRoutes = {
  MediaViewer: { eventId: string; mediaId: string };
  Folders: { eventId: string };
  OwnMedia: { eventId?: string };
};

export const galleryScreens = <></>;
