require('../dev/testing/midday-zone.cjs');

const { availableParallelism } = require('node:os');

const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const [packagesLeftAlone, ...otherPatterns] = transformIgnorePatterns;

// ES modules, and the bottom sheet's worklets.
const ALSO_COMPILED = 'uuid|gifted-charts-core|@gorhom';

// The journeys through the whole app, and the parts that differ between the platforms.
const ALSO_ON_ANDROID = 'acceptance,few-taps,date-picker,portal,toasts,web-view';

const FLOW = { syntax: 'flow', jsx: true, all: true, enums: true, components: true };
const TYPESCRIPT = { syntax: 'typescript', tsx: true };

// Each test file loads the libraries afresh, so it loads only the parts that it uses.
const ON_FIRST_USE = { lazy: { patterns: ['.*'] } };

/** SWC, since with an empty cache Babel takes half a minute for each platform in each worker. */
function transformsFor(platform) {
  const swc = ({ parser, module, reactCompiler }) => {
    const transform = {
      react: { runtime: 'automatic' },
      reactCompiler,
      useDefineForClassFields: false,
      optimizer: { simplify: false, globals: { envs: { EXPO_OS: `'${platform}'` } } },
    };
    return ['@swc/jest', { jsc: { parser, transform }, module }];
  };

  return {
    // Only Babel compiles the bottom sheet's worklets.
    '/node_modules/@gorhom/.+\\.tsx?$': [
      'babel-jest',
      { caller: { name: 'metro', engine: 'hermes', platform } },
    ],
    '/node_modules/.+\\.js$': swc({ parser: FLOW, module: ON_FIRST_USE }),
    '/node_modules/.+\\.tsx?$': swc({ parser: TYPESCRIPT, module: ON_FIRST_USE }),
    '/mobile/src/.+\\.tsx?$': swc({ parser: TYPESCRIPT, reactCompiler: true }),
    '\\.[jt]sx?$': swc({ parser: TYPESCRIPT }),
  };
}

const project = (platform, files) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: [`<rootDir>/test/${files}.test.{ts,tsx}`],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  clearMocks: true,
  // A global is slow to look up in Jest's sandbox, and React looks these up for every element.
  sandboxInjectedGlobals: ['Object', 'Array', 'Error', 'Math'],
  transform: transformsFor(platform),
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
