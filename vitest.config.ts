import './dev/testing/midday-zone.cjs';

import { availableParallelism } from 'node:os';

import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{domain,server}/test/**/*.test.ts'],
    // Each test has a database of its own, so files can share their loaded modules.
    isolate: false,
    // The spare worker uses the time that the others spend waiting for a disk or a socket.
    maxWorkers: availableParallelism() + 1,
    // Fewer garbage collections, and less compiling of code that runs only briefly.
    execArgv: ['--max-semi-space-size=64', '--no-turbo-inlining'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
