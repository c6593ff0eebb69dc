import { WelcomeScreen } from '@/screens/sign-in/WelcomeScreen';

import { RootStack } from './root-stack';

export type AccountRoutes = { Welcome: undefined };

export const signInScreens = <RootStack.Screen name="Welcome" component={WelcomeScreen} />;
export const accountScreens = <></>;
