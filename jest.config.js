const nodeProject = { testEnvironment: 'node', roots: ['<rootDir>/src', '<rootDir>/test'] };

module.exports = {
  testTimeout: 120_000,
  projects: [
    { ...nodeProject, displayName: 'logic', testMatch: ['<rootDir>/src/**/*.test.ts'] },
    { ...nodeProject, displayName: 'api', testMatch: ['<rootDir>/test/api/**/*.test.ts'] },
    { ...nodeProject, displayName: 'system', testMatch: ['<rootDir>/test/system/**/*.test.ts'] },
    {
      displayName: 'screens',
      preset: 'react-native',
      roots: nodeProject.roots,
      testMatch: ['<rootDir>/src/**/*.test.tsx'],
      setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/setup-screens.js'],
      transform: { '\\.mjs$': 'babel-jest' },
      transformIgnorePatterns: [
        'node_modules/(?!(@react-native|@react-navigation|react-native|lucide-react-native|immer|uuid))',
      ],
    },
  ],
};
