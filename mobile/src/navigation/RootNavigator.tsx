import { useReducedMotion } from 'react-native-reanimated';

import { accountScreens, signInScreens } from './account-screens';
import { eventScreens } from './event-screens';
import { faceScreens } from './face-screens';
import { galleryScreens } from './gallery-screens';
import { MainTabs } from './MainTabs';
import { recapScreens } from './recap-screens';
import { RootStack } from './root-stack';
import { sharingScreens } from './sharing-screens';
import { socialScreens } from './social-screens';
import { uploadScreens } from './upload-screens';

/** No screen uses a native modal presentation, which would cover sheets and toasts on iOS. */
export function RootNavigator({ isSignedIn }: { isSignedIn: boolean }) {
  const isMotionReduced = useReducedMotion();
  return (
    <RootStack.Navigator
      screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}
    >
      {isSignedIn ? (
        <>
          <RootStack.Screen name="Tabs" component={MainTabs} />
          {accountScreens}
          {eventScreens}
          {faceScreens}
          {galleryScreens}
          {recapScreens}
          {sharingScreens}
          {socialScreens}
          {uploadScreens}
        </>
      ) : (
        signInScreens
      )}
    </RootStack.Navigator>
  );
}
