require('../dev/testing/midday-zone.cjs');

const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const [packagesLeftAlone, ...otherPatterns] = transformIgnorePatterns;

// ES modules, and the bottom sheet's worklets.
const ALSO_COMPILED = 'uuid|gifted-charts-core|@gorhom';

const project = (platform, folders) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: folders.map((folder) => `<rootDir>/test/${folder}/*.test.{ts,tsx}`),
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  transform: {
    // The app's own code goes through the React Compiler, as it does for the phone.
    '/mobile/src/.+\\.tsx?$': [
      'babel-jest',
      { caller: { name: 'metro', bundler: 'metro', platform, supportsReactCompiler: true } },
    ],
  },
  transformIgnorePatterns: [
    packagesLeftAlone.replace('(?!(', `(?!(${ALSO_COMPILED}|`),
    ...otherPatterns,
  ],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    // Its Node build, since Jest has no XMLHttpRequest that reaches a server.
    '^axios$': require.resolve('axios'),
  },
});

module.exports = {
  // The services draw nothing and are the same on both platforms, so they run once.
  projects: [project('ios', ['screens', 'services']), project('android', ['screens'])],
  testTimeout: 120_000,
};
