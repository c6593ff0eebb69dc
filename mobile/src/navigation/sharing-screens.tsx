import { DownloadAlbumScreen } from '@/screens/sharing/DownloadAlbumScreen';
import { ShareAlbumScreen } from '@/screens/sharing/ShareAlbumScreen';

import { RootStack } from './root-stack';

export type SharingRoutes = { ShareAlbum: { eventId: string }; DownloadAlbum: { eventId: string } };

export const sharingScreens = (
  <>
    <RootStack.Screen name="ShareAlbum" component={ShareAlbumScreen} />
    <RootStack.Screen name="DownloadAlbum" component={DownloadAlbumScreen} />
  </>
);
