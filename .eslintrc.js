const DEV_IMPORTS = {
  group: ['**/dev/**', '**/test/**'],
  message: 'The app must not depend on dev/ or test/.',
};
const NATIVE_IMPORTS = {
  group: [
    '**/specs/**',
    '**/platform/device/**',
    '@react-native-*/*',
    'react-native-fs',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-localize',
    'react-native-permissions',
    'react-native-share',
    'react-native-vision-camera*',
    'react-native-webview',
  ],
  message: 'Only src/platform/device/ imports native-only modules. Use PlatformServices.',
};
const UI_IMPORTS = {
  group: ['react', 'react-native', 'react-native-*'],
  message: 'domain/, stores/ and services/ must run under Node.',
};

function restrictLayers(...layers) {
  return {
    group: layers.map((layer) => `**/${layer}/**`),
    message: 'Imports point from screens to services to stores to domain.',
  };
}

function restrictImports(directories, patterns) {
  return {
    files: directories.map((directory) => `${directory}/**`),
    excludedFiles: ['**/__tests__/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS, ...patterns] }] },
  };
}

const UI_LAYERS = ['screens', 'components', 'navigation', 'hooks', 'theme'];

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['/server/', '/engine/', '/android/', '/ios/', 'dist/', '*.generated.ts'],
  rules: {
    'no-void': 'off',
    // Class names come from twrnc; the remaining inline styles hold measured values.
    'react-native/no-inline-styles': 'off',
    'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
  },
  overrides: [
    { files: ['*.ts', '*.tsx'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
    {
      files: ['src/**/*.ts', 'src/**/*.tsx'],
      excludedFiles: ['**/__tests__/**'],
      rules: {
        '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
        'no-restricted-globals': [
          'error',
          { name: 'URL', message: "React Native's URL is incomplete. Use utils/parse-url." },
        ],
        'no-restricted-properties': [
          'error',
          {
            object: 'z',
            property: 'url',
            message: 'It relies on the global URL. Use utils/parse-url.',
          },
        ],
      },
    },
    restrictImports(['src'], [NATIVE_IMPORTS]),
    restrictImports(['src/platform/device'], [restrictLayers('screens', 'stores', 'services')]),
    restrictImports(['src/components'], [NATIVE_IMPORTS, restrictLayers('screens')]),
    restrictImports(['src/services'], [NATIVE_IMPORTS, UI_IMPORTS, restrictLayers(...UI_LAYERS)]),
    restrictImports(
      ['src/stores'],
      [NATIVE_IMPORTS, UI_IMPORTS, restrictLayers(...UI_LAYERS, 'services', 'platform')],
    ),
    restrictImports(
      ['src/domain'],
      [NATIVE_IMPORTS, UI_IMPORTS, restrictLayers(...UI_LAYERS, 'services', 'platform', 'stores')],
    ),
  ],
};
