import { FoldersScreen } from '@/screens/folders/FoldersScreen';
import { OwnMediaScreen } from '@/screens/own-media/OwnMediaScreen';
import { MediaViewerScreen } from '@/screens/viewer/MediaViewerScreen';

import { RootStack } from './root-stack';

export type GalleryRoutes = {
  MediaViewer: { eventId: string; mediaId: string };
  Folders: { eventId: string };
  OwnMedia: { eventId?: string } | undefined;
};

export const galleryScreens = (
  <>
    <RootStack.Screen
      name="MediaViewer"
      component={MediaViewerScreen}
      getId={({ params }) => params.mediaId}
      // The viewer's own swipe would compete with the back gesture.
      options={{ animation: 'fade', animationDuration: 180, gestureEnabled: false }}
    />
    <RootStack.Screen name="Folders" component={FoldersScreen} />
    <RootStack.Screen name="OwnMedia" component={OwnMediaScreen} />
  </>
);
