import eslint from '@eslint/js';
import i18next from 'eslint-plugin-i18next';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}'];

const NATIVE_LIBRARIES = {
  group: [
    '@env',
    '@notifee/*',
    '@react-native-async-storage/*',
    '@react-native-clipboard/*',
    '@react-native-community/netinfo',
    '@react-native-documents/*',
    'react-native-background-fetch',
    'react-native-blob-util',
    'react-native-device-info',
    'react-native-geolocation-service',
    'react-native-localize',
    'react-native-sensitive-info',
    'react-native-track-player',
    'react-native-webview',
    '**/services/native',
  ],
  message: 'Reach a device capability through its interface in src/services.',
};

const DEVELOPMENT_CODE = {
  regex: '^(\\.\\./)+(dev|e2e|test)(/|$)',
  message: 'src/ must not import development or test code.',
};

// Node and Chromium provide these, so no test would notice their use.
const MISSING_IN_HERMES = [
  ...[
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'RelativeTimeFormat',
    'Segmenter',
  ].map(property => ({ object: 'Intl', property })),
  { object: 'AbortSignal', property: 'any' },
  { object: 'AbortSignal', property: 'timeout' },
  { object: 'Object', property: 'groupBy' },
  { property: 'formatRange' },
  { property: 'throwIfAborted' },
  { property: 'toSorted' },
].map(api => ({ ...api, message: 'Hermes or React Native lacks it.' }));

/** Forbids `files` to import the directories of src/ that are named in `higherLayers`. */
function restrictImports(files, higherLayers) {
  const patterns = [NATIVE_LIBRARIES, DEVELOPMENT_CODE];
  if (higherLayers.length > 0) {
    patterns.push({
      regex: `^(\\.\\./)+(${higherLayers.join('|')})(/|$)`,
      allowTypeImports: true,
      message:
        'Dependencies run screens → components → queries, stores → api → services.',
    });
  }
  const paths = [
    {
      name: 'react-native',
      importNames: ['Alert', 'Linking', 'Share'],
      message: 'Use ConfirmDialog or services.linking.',
    },
  ];
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { paths, patterns }] },
  };
}

export default defineConfig(
  globalIgnores([
    '**/build/',
    '**/generated/',
    '**/*.gen.ts',
    'android/',
    'ios/',
    'server/',
    'vendor/',
  ]),
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [
      eslint.configs.recommended,
      tseslint.configs.recommendedTypeChecked,
    ],
    plugins: { 'react-hooks': reactHooks },
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-misused-promises': [
        'error',
        { checksVoidReturn: { attributes: false } },
      ],
      '@typescript-eslint/no-non-null-assertion': 'error',
      // Metro resolves images and fonts through require().
      '@typescript-eslint/no-require-imports': [
        'error',
        { allow: ['\\.(png|ttf)$'] },
      ],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      // Implementations of asynchronous interfaces often have nothing to await.
      '@typescript-eslint/require-await': 'off',
    },
  },
  {
    files: ['index.js'],
    extends: [eslint.configs.recommended],
    languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
  },
  {
    // The nearest tsconfig.json is the app's, which does not include this file.
    files: ['playwright.config.ts'],
    extends: [tseslint.configs.disableTypeChecked],
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-console': ['error', { allow: ['error', 'warn'] }],
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
      'no-restricted-globals': [
        'error',
        { name: 'structuredClone', message: 'Hermes does not provide it.' },
        { name: 'crypto', message: 'Use the uuid package for identifiers.' },
      ],
    },
  },
  restrictImports(['src/**'], []),
  restrictImports(['src/components/**'], ['screens']),
  restrictImports(['src/{queries,stores}/**'], ['screens', 'components']),
  restrictImports(['src/api/**'], ['screens', 'components', 'queries']),
  restrictImports(
    ['src/services/**'],
    ['screens', 'components', 'queries', 'stores', 'api'],
  ),
  {
    files: ['src/services/native/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: [DEVELOPMENT_CODE] }],
    },
  },
  {
    files: ['src/{screens,components}/**/*.tsx'],
    ignores: TEST_FILES,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: [
              'accessibility(Hint|Label)',
              'aria-(label|valuetext)',
              '(.*[a-z]L|l)abel',
              'description',
              'message',
              'placeholder',
              'subtitle',
              'title',
            ],
          },
          'object-properties': { include: ['label', 'message', 'title'] },
          callees: { include: ['^$'] },
          words: { exclude: [/^\P{Letter}*$/u] },
        },
      ],
    },
  },
  {
    files: TEST_FILES,
    rules: {
      // Jest's asymmetric matchers are typed `any`, and mocks are passed unbound.
      '@typescript-eslint/no-unsafe-assignment': 'off',
      '@typescript-eslint/unbound-method': 'off',
    },
  },
);
