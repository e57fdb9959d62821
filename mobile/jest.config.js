require('../dev/testing/midday-zone.cjs');

const { availableParallelism } = require('node:os');

const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const [packagesLeftAlone, ...otherPatterns] = transformIgnorePatterns;

// ES modules, and the bottom sheet's worklets.
const ALSO_COMPILED = 'uuid|gifted-charts-core|@gorhom';

// The journeys through the whole app, and the parts that differ between the platforms.
const ALSO_ON_ANDROID = 'acceptance,few-taps,date-picker,portal,toasts,web-view';

const babel = (caller) => [
  'babel-jest',
  { caller: { name: 'metro', engine: 'hermes', ...caller } },
];

const project = (platform, files) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: [`<rootDir>/test/${files}.test.{ts,tsx}`],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  clearMocks: true,
  // A global is slow to look up in Jest's sandbox, and React looks these up for every element.
  sandboxInjectedGlobals: ['Object', 'Array', 'Error', 'Math'],
  transform: {
    // The app's own code goes through the React Compiler, as it does for the phone.
    '/mobile/src/.+\\.tsx?$': babel({ platform, bundler: 'metro', supportsReactCompiler: true }),
    '\\.[jt]sx?$': babel({ platform, bundler: 'jest' }),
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
  projects: [project('ios', '**/*'), project('android', `screens/{${ALSO_ON_ANDROID}}`)],
  // The spare worker uses the time that the others spend waiting for the server.
  maxWorkers: availableParallelism() + 1,
  globalSetup: '<rootDir>/test/support/start-server-host.js',
  testTimeout: 120_000,
};
