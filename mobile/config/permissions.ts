export const IOS_PERMISSION_TEXTS = {
  NSPhotoLibraryUsageDescription:
    'With auto-send on, Everyroll adds the photos and videos you take during an event to its album. Nothing else in your library is sent. It also saves your shots and downloads here.',
  NSPhotoLibraryAddUsageDescription:
    'Everyroll saves the shots you take and the photos you download to your library.',
  NSCameraUsageDescription:
    'Everyroll uses the camera for photos and videos of your event, to scan invites, and for Find me selfies, which never leave this phone.',
  NSMicrophoneUsageDescription: 'Everyroll records sound with the videos you take in the app.',
  NSFaceIDUsageDescription: 'Everyroll checks that it’s you before it opens your Find me settings.',
};

/** Declared by ShortcutBadger, which expo-notifications links. The app sets no badges. */
const LAUNCHER_BADGE_PERMISSIONS = [
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

/** Permissions that the project template or a library declares, and that the app does not use. */
export const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  ...LAUNCHER_BADGE_PERMISSIONS,
];
