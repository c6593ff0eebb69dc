// Lets this file import the workspace's other TypeScript files.
import 'tsx/cjs';

import { BRAND_MARK } from '@everyroll/contract/brand';
import type { ExpoConfig } from 'expo/config';

import { readBuildSettings } from './config/build-settings';
import { BLOCKED_ANDROID_PERMISSIONS, IOS_PERMISSION_TEXTS } from './config/permissions';
import { version } from './package.json';
import { darkColors, lightColors } from './src/styles/colors';

const { serverUrl, applicationId, buildNumber } = readBuildSettings(process.env);
const usesCleartext = serverUrl.protocol === 'http:';

const inviteLinkFilter = {
  action: 'VIEW',
  autoVerify: true,
  category: ['BROWSABLE', 'DEFAULT'],
  data: { scheme: 'https', host: serverUrl.hostname, pathPrefix: '/j/' },
};
const cleartextExceptions = {
  NSAllowsLocalNetworking: true,
  NSExceptionDomains: { [serverUrl.hostname]: { NSExceptionAllowsInsecureHTTPLoads: true } },
};

const config: ExpoConfig = {
  name: 'Everyroll',
  slug: 'everyroll',
  scheme: 'everyroll',
  version,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  primaryColor: lightColors.accent,
  icon: './assets/icon.png',
  extra: { serverUrl: serverUrl.origin },
  ios: {
    bundleIdentifier: applicationId,
    buildNumber: String(buildNumber),
    supportsTablet: true,
    usesAppleSignIn: true,
    icon: {
      light: './assets/icon.png',
      dark: './assets/icon-dark.png',
      tinted: './assets/icon-tinted.png',
    },
    // Both systems verify links over HTTPS only.
    associatedDomains: usesCleartext ? undefined : [`applinks:${serverUrl.host}`],
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      ...IOS_PERMISSION_TEXTS,
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        ...(usesCleartext && cleartextExceptions),
      },
    },
  },
  android: {
    package: applicationId,
    versionCode: buildNumber,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_MARK.tileColor,
    },
    intentFilters: usesCleartext ? [] : [inviteLinkFilter],
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
  },
  plugins: [
    // First, because a plugin edits the native files after all plugins that follow it.
    './config/without-unused-capabilities.ts',
    './config/with-device-only-storage.ts',
    'expo-background-task',
    ['expo-build-properties', { android: { usesCleartextTraffic: usesCleartext } }],
    ['expo-dev-client', { addGeneratedScheme: false }],
    [
      'expo-media-library',
      { granularPermissions: ['photo', 'video'], preventAutomaticLimitedAccessAlert: true },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: lightColors.accent }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 112,
        backgroundColor: lightColors.canvas,
        dark: { image: './assets/splash.png', backgroundColor: darkColors.canvas },
      },
    ],
  ],
};

export default config;
