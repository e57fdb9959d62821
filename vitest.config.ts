import './dev/testing/midday-zone.cjs';

import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{domain,server}/test/**/*.test.ts'],
    // Each test starts a server of its own, so files can share their loaded modules.
    isolate: false,
    testTimeout: 60_000,
  },
});
