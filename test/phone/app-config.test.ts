import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

import { describe, expect, test } from 'vitest';

import { readBuildSettings } from '../../mobile/config/build-settings';
import withDeviceOnlyStorage from '../../mobile/config/with-device-only-storage';
import { dependencies } from '../../mobile/package.json';
import { Paths } from '../support/phone/doubles/file-system';
import { runExpoCli } from '../support/phone/expo-cli';

async function introspectConfig(serverUrl: string) {
  const config = JSON.parse(
    await runExpoCli(['config', '--type', 'introspect', '--json'], serverUrl),
  );
  const { ios, android } = config._internal.modResults;
  const { manifest } = android.manifest;
  return { ...ios, manifest, application: manifest.application[0], extra: config.extra };
}

/** Gradle merges these into the app's manifest. */
function listLibraryPermissions(): string[] {
  return Object.keys(dependencies)
    .map(
      (name) =>
        new URL(`../../node_modules/${name}/android/src/main/AndroidManifest.xml`, import.meta.url),
    )
    .filter((url) => existsSync(url))
    .flatMap((url) => [
      ...readFileSync(url, 'utf8').matchAll(/<uses-permission[^>]*?android:name="([^"]+)"/g),
    ])
    .map(([, permission]) => permission);
}

/** Introspection skips the mods that edit source and resource files. */
function createStorageMods() {
  const config = { name: 'Everyroll', slug: 'everyroll', _internal: { projectRoot: '.' } };
  return withDeviceOnlyStorage(config).mods;
}

const [release, development] = await Promise.all([
  introspectConfig('https://photos.example.com/'),
  introspectConfig('http://192.168.1.20:3000'),
]);

describe('iOS', () => {
  test('asks for exactly the permissions that the app uses, each in the app’s own words', () => {
    const descriptions = Object.entries(release.infoPlist).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );
    const explanation = expect.stringContaining('Everyroll');
    expect(Object.fromEntries(descriptions)).toEqual({
      NSCameraUsageDescription: explanation,
      NSFaceIDUsageDescription: explanation,
      NSMicrophoneUsageDescription: explanation,
      NSPhotoLibraryAddUsageDescription: explanation,
      NSPhotoLibraryUsageDescription: explanation,
      // A build phase removes this key from release builds, if it has the launcher's own text.
      NSLocalNetworkUsageDescription: expect.stringContaining('Expo Dev Launcher'),
    });
  });

  test('runs in the background only as a processing task', () => {
    expect(release.infoPlist).toMatchObject({
      UIBackgroundModes: ['processing'],
      BGTaskSchedulerPermittedIdentifiers: ['com.expo.modules.backgroundtask.processing'],
    });
  });

  test('is entitled to invite links and Apple sign-in, and not to push', () => {
    expect(release.entitlements).toEqual({
      'com.apple.developer.applesignin': ['Default'],
      'com.apple.developer.associated-domains': ['applinks:photos.example.com'],
    });
  });

  test('opens the everyroll scheme', () => {
    expect(release.infoPlist.CFBundleURLTypes).toEqual([
      { CFBundleURLSchemes: ['everyroll', 'app.everyroll'] },
    ]);
  });

  test('keeps the database, which holds face data, out of backups', () => {
    expect(release.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
  });

  test('keeps unsent files out of backups from the moment that the app launches', async () => {
    const contents = execFileSync(
      'tar',
      ['xzOf', 'template.tgz', 'package/ios/HelloWorld/AppDelegate.swift'],
      {
        cwd: new URL('../../node_modules/expo', import.meta.url),
        encoding: 'utf8',
      },
    );
    const { modResults } = await createStorageMods().ios.appDelegate({
      modResults: { contents },
      modRequest: {},
    });
    expect(modResults.contents).toMatch(
      /isExcludedFromBackup = true.*return super\.application\(application, didFinishLaunching/s,
    );
  });

  test('allows cleartext only for an http server', () => {
    expect(release.infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: false });
    expect(development.infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
      NSExceptionDomains: { '192.168.1.20': { NSExceptionAllowsInsecureHTTPLoads: true } },
    });
  });
});

describe('Android', () => {
  test('declares exactly the permissions that the app uses, with those of its libraries', () => {
    const entries = release.manifest['uses-permission'].map((element) => element.$);
    const permissions = new Set([
      ...entries.map((entry) => entry['android:name']),
      ...listLibraryPermissions(),
    ]);
    for (const entry of entries) {
      if (entry['tools:node'] === 'remove') permissions.delete(entry['android:name']);
    }
    expect([...permissions].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'READ_EXTERNAL_STORAGE',
      'READ_MEDIA_IMAGES',
      'READ_MEDIA_VIDEO',
      'READ_MEDIA_VISUAL_USER_SELECTED',
      'RECEIVE_BOOT_COMPLETED',
      'RECORD_AUDIO',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('opens the everyroll scheme and the server’s invite links, and no other page', () => {
    const filters = release.application.activity[0]['intent-filter'];
    expect(filters.flatMap((filter) => filter.data ?? []).map((element) => element.$)).toEqual([
      { 'android:scheme': 'everyroll' },
      {
        'android:scheme': 'https',
        'android:host': 'photos.example.com',
        'android:pathPrefix': '/j/',
      },
    ]);
  });

  test('keeps app data out of backups and phone transfers', () => {
    expect(release.application.$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  test.each(['cloud-backup', 'device-transfer'])(
    'excludes the database, which holds face data, from %s',
    async (section) => {
      const platformProjectRoot = Paths.cache.path;
      await createStorageMods().android.dangerous({ modRequest: { platformProjectRoot } });
      const rules = readFileSync(
        `${platformProjectRoot}/app/src/main/res/xml/data_extraction_rules.xml`,
        'utf8',
      );
      expect(rules.split(`${section}>`)[1]).toContain('<exclude domain="database" path="."/>');
    },
  );

  test('allows cleartext only for an http server', () => {
    expect(release.application.$['android:usesCleartextTraffic']).toBe('false');
    expect(development.application.$['android:usesCleartextTraffic']).toBe('true');
  });
});

test('the app receives the server’s origin without a trailing slash', () => {
  expect(release.extra.serverUrl).toBe('https://photos.example.com');
});

test.each([
  undefined,
  '',
  'photos.example.com',
  'ftp://photos.example.com',
  'https://example.com/photos',
])('a build with the server address %j fails and names the setting', (serverUrl) => {
  expect(() => readBuildSettings({ EVERYROLL_SERVER_URL: serverUrl })).toThrow(
    /PUBLIC_URL.*EVERYROLL_SERVER_URL/s,
  );
});
