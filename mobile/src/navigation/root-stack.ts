import type { NavigatorScreenParams } from '@react-navigation/native';
import { useNavigation } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationProp,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { AccountRoutes } from './account-screens';
import type { EventRoutes } from './event-screens';
import type { FaceRoutes } from './face-screens';
import type { GalleryRoutes } from './gallery-screens';
import type { RecapRoutes } from './recap-screens';
import type { SharingRoutes } from './sharing-screens';
import type { SocialRoutes } from './social-screens';
import type { UploadRoutes } from './upload-screens';

export type TabRoutes = { Events: undefined; Uploads: undefined; Settings: undefined };

/** Parameters are strings only, because the browser app keeps them in its URL. */
export type RootRoutes = { Tabs: NavigatorScreenParams<TabRoutes> | undefined } & AccountRoutes &
  EventRoutes &
  FaceRoutes &
  GalleryRoutes &
  RecapRoutes &
  SharingRoutes &
  SocialRoutes &
  UploadRoutes;

export type ScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;

export const RootStack = createNativeStackNavigator<RootRoutes>();

export function useRootNavigation() {
  return useNavigation<NativeStackNavigationProp<RootRoutes>>();
}
