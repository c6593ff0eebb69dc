const path = require('node:path');

// Jest, because React Native ships the doubles of its native modules as a Jest preset only.
function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const caller = { name: 'metro', bundler: 'jest', platform };
  return {
    preset: `jest-expo/${platform}`,
    rootDir: path.join(__dirname, '../../..'),
    roots: [__dirname],
    testMatch: ['**/*.jest.ts'],
    setupFiles: [path.join(__dirname, 'hermes-globals.ts')],
    setupFilesAfterEnv: [path.join(__dirname, 'native-modules.ts')],
    transform: {
      '\\.[jt]sx?$': ['babel-jest', { presets: ['babel-preset-expo'], caller }],
      '\\.tflite$': 'jest-expo/src/preset/assetFileTransformer.js',
    },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('|expo|', '|expo|exifreader|@shopify|'),
    ),
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/mobile/src/$1',
      // Node has no XMLHttpRequest, so requests go through the Node build's adapter.
      '^axios$': 'axios/dist/node/axios.cjs',
    },
  };
}

module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 300_000 };
