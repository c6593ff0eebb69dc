import process from 'node:process';

// knip loads mobile/app.config.ts, which requires this setting.
process.env.EVERYROLL_SERVER_URL ??= 'https://photos.example.com';

/** Each ignored dependency is loaded by path, by name in a setting, or through the `@/` prefix. */
export default {
  workspaces: {
    contract: { includeEntryExports: true },
    models: {
      includeEntryExports: true,
      ignoreDependencies: ['@mediapipe/face_detection', '@vladmandic/.+'],
    },
    backend: {
      includeEntryExports: true,
      entry: ['page-client/*/main.ts'],
      ignoreDependencies: ['@expo-google-fonts/inter', '@fontsource-variable/inter', '@types/ws'],
    },
    mobile: { ignoreDependencies: ['babel-preset-expo'] },
    web: { ignoreDependencies: ['@everyroll/mobile'] },
    dev: { entry: ['identity/render-assets.ts'], ignoreDependencies: ['@everyroll/mobile'] },
    test: {
      entry: ['**/*.test.ts', 'phone/entry/*.{ts,cjs}'],
      // The phone tests must resolve the app's own copies of its native libraries.
      ignoreDependencies: [
        '@everyroll/mobile',
        'jest-expo',
        'abort-controller',
        '^expo-.+',
        '^@?react-nat.+',
        '@react-navigation/.+',
        '@shopify/.+',
      ],
      ignoreBinaries: ['expo', 'getent'],
    },
    bench: { entry: ['suites/*.ts'], ignoreDependencies: ['@types/.+'] },
  },
};
