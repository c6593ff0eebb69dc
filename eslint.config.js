import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const TOOLING_IMPORTS = {
  regex: '^(@everyroll/|(\\.\\./)+)(dev|test|bench)(/|$)',
  message:
    'Product code must not import dev/, test/ or bench/. Pass the dependency as an argument.',
};
const PHONE_ONLY_IMPORTS = {
  group: [
    '@/device/phone/*',
    '@react-native-async-storage/*',
    '@react-native-community/*',
    'expo-apple-authentication',
    'expo-background-task',
    'expo-camera',
    'expo-file-system',
    'expo-haptics',
    'expo-image-picker',
    'expo-local-authentication',
    'expo-media-library',
    'expo-notifications',
    'expo-sharing',
    'expo-task-manager',
    'react-native-fast-tflite',
    'react-native-keychain',
  ],
  message: 'Only adapters in mobile/src/device/phone may import phone-only modules.',
};
const USER_INTERFACE_IMPORTS = {
  regex: '^(react|react-native|@/(screens|components|navigation|hooks)/.*)$',
  message: 'Services must not depend on React or on the user interface.',
};
const HTTP_IMPORTS = {
  regex: '^(fastify|@fastify/.*|(\\.\\./)+api/.*)$',
  message: 'Services, tasks and integrations must not depend on the HTTP layer.',
};

function restrictImports(files, patterns, ignores = []) {
  return {
    files,
    ignores,
    rules: { 'no-restricted-imports': ['error', { patterns: [TOOLING_IMPORTS, ...patterns] }] },
  };
}

const PRODUCT_FILES = ['{contract,models,backend,mobile,web}/**/*.{ts,tsx}'];
const ENVIRONMENT_CHECK_MESSAGE = 'Product code must not check whether it runs in development.';

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/.cache/', 'data/']),
  js.configs.recommended,
  tseslint.configs.recommendedTypeChecked,
  {
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{js,cjs}', 'test/**', 'vitest.config.ts'],
    extends: [tseslint.configs.disableTypeChecked],
  },
  {
    files: ['**/*.cjs'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly' } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: ['{mobile,web,dev}/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: PRODUCT_FILES,
    rules: {
      'no-restricted-globals': ['error', { name: '__DEV__', message: ENVIRONMENT_CHECK_MESSAGE }],
      'no-restricted-properties': [
        'error',
        { property: 'NODE_ENV', message: ENVIRONMENT_CHECK_MESSAGE },
      ],
    },
  },
  {
    files: ['{contract,mobile,web}/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'ImportDeclaration[source.value="date-fns"]',
          message: 'Import from date-fns/<function>, or Metro bundles the whole library.',
        },
      ],
    },
  },
  restrictImports(PRODUCT_FILES, []),
  restrictImports(
    ['mobile/src/**/*.{ts,tsx}'],
    [PHONE_ONLY_IMPORTS],
    ['mobile/src/device/phone/**'],
  ),
  restrictImports(['mobile/src/services/**/*.ts'], [PHONE_ONLY_IMPORTS, USER_INTERFACE_IMPORTS]),
  restrictImports(['backend/src/{services,tasks,integrations,db}/**/*.ts'], [HTTP_IMPORTS]),
);
