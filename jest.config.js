const nodeProject = { testEnvironment: 'node', roots: ['<rootDir>/src', '<rootDir>/test'] };
const nativeProject = {
  preset: 'react-native',
  roots: nodeProject.roots,
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/setup-screens.js'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    'node_modules/(?!(@react-native|@react-navigation|react-native|lucide-react-native|immer|uuid))',
  ],
};

module.exports = {
  testTimeout: 120_000,
  projects: [
    { ...nodeProject, displayName: 'logic', testMatch: ['<rootDir>/src/**/*.test.ts'] },
    { ...nodeProject, displayName: 'api', testMatch: ['<rootDir>/test/api/**/*.test.ts'] },
    { ...nodeProject, displayName: 'system', testMatch: ['<rootDir>/test/system/**/*.test.ts'] },
    { ...nativeProject, displayName: 'screens', testMatch: ['<rootDir>/src/**/*.test.tsx'] },
    {
      ...nativeProject,
      displayName: 'android',
      // The preset resolves React Native's iOS files.
      haste: { defaultPlatform: 'android', platforms: ['android', 'native'] },
      testMatch: ['<rootDir>/src/**/device-entry.test.tsx'],
    },
  ],
};
