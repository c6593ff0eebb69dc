import type { RecoveryPurpose } from '@everyroll/contract/accounts';

import { ConfirmEmailScreen } from '@/screens/settings/ConfirmEmailScreen';
import { EditProfileScreen } from '@/screens/settings/EditProfileScreen';
import { RecoveryScreen } from '@/screens/sign-in/RecoveryScreen';
import { SignInScreen } from '@/screens/sign-in/SignInScreen';
import { SignUpScreen } from '@/screens/sign-in/SignUpScreen';
import { WelcomeScreen } from '@/screens/sign-in/WelcomeScreen';

import { RootStack } from './root-stack';

export type AccountRoutes = {
  Welcome: undefined;
  SignUp: undefined;
  SignIn: undefined;
  Recovery: { purpose: RecoveryPurpose; email?: string };
  EditProfile: undefined;
  ConfirmEmail: undefined;
};

export const signInScreens = (
  <>
    <RootStack.Screen name="Welcome" component={WelcomeScreen} />
    <RootStack.Screen name="SignUp" component={SignUpScreen} />
    <RootStack.Screen name="SignIn" component={SignInScreen} />
    <RootStack.Screen name="Recovery" component={RecoveryScreen} />
  </>
);

export const accountScreens = (
  <>
    <RootStack.Screen name="EditProfile" component={EditProfileScreen} />
    <RootStack.Screen name="ConfirmEmail" component={ConfirmEmailScreen} />
  </>
);
