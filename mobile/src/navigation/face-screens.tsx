import { FaceEnrollmentScreen } from '@/screens/faces/FaceEnrollmentScreen';
import { FaceSettingsScreen } from '@/screens/faces/FaceSettingsScreen';

import { RootStack } from './root-stack';

export type FaceRoutes = { FaceSettings: undefined; FaceEnrollment: undefined };

export const faceScreens = (
  <>
    <RootStack.Screen name="FaceSettings" component={FaceSettingsScreen} />
    <RootStack.Screen name="FaceEnrollment" component={FaceEnrollmentScreen} />
  </>
);
