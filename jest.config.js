const {availableParallelism} = require('node:os');
const {transformIgnorePatterns} = require('jest-expo/jest-preset');

process.env.TZ = 'America/Chicago';

module.exports = {
  // The default is 1 worker on 2 cores. With a cold cache, each further worker repeats the same Babel transforms.
  maxWorkers: Math.min(availableParallelism(), 4),
  testTimeout: 60_000,
  projects: ['ios', 'android'].map(platform => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    modulePaths: ['<rootDir>'],
    // As a package, dev/ would resolve through its `exports`, which cover no .tsx file.
    moduleNameMapper: {'^dev/(.*)$': '<rootDir>/dev/$1'},
    // Vitest runs the tests in these directories.
    testPathIgnorePatterns: ['/node_modules/', '<rootDir>/(server|common|e2e|benchmarks)/', '<rootDir>/dev/(?!app/)'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['react-native-gesture-handler/jestSetup', '<rootDir>/dev/app/testing/setup.ts'],
    transformIgnorePatterns: transformIgnorePatterns.map(pattern =>
      pattern.replace('(?!(', '(?!(@rnmapbox|@shopify/flash-list|'),
    ),
    clearMocks: true,
  })),
};
