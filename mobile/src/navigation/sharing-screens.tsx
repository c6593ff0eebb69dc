// TODO(pages): register these screens as <RootStack.Screen> elements.
export type SharingRoutes = { ShareAlbum: { eventId: string }; DownloadAlbum: { eventId: string } };

export const sharingScreens = <></>;
