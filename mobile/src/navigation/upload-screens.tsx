import { AddMediaScreen } from '@/screens/add-media/AddMediaScreen';
import { CameraScreen } from '@/screens/camera/CameraScreen';
import { ReviewItemsScreen } from '@/screens/uploads/ReviewItemsScreen';

import { RootStack } from './root-stack';

export type UploadRoutes = {
  Camera: { eventId: string };
  AddMedia: { eventId: string };
  ReviewItems: { eventId: string };
};

export const uploadScreens = (
  <>
    <RootStack.Screen
      name="Camera"
      component={CameraScreen}
      options={{ animation: 'fade', gestureEnabled: false }}
    />
    <RootStack.Screen name="AddMedia" component={AddMediaScreen} />
    <RootStack.Screen name="ReviewItems" component={ReviewItemsScreen} />
  </>
);
