import './dev/testing/midday-zone.cjs';

import { defineConfig } from '@playwright/test';
import which from 'which';

import { DATA_FOLDER, SERVER_URL } from './e2e/addresses.ts';

const UNWANTED_FEATURES = [
  // The address bar's popups take a second to load for each test.
  'WebUIOmniboxPopup,WebUIOmniboxAimPopup',
  // This list replaces Playwright's own, so it repeats those that delay input or call Google.
  'PaintHolding,AimEnabled,MediaRouter,NetworkTimeServiceQuerying,OptimizationHints,PreconnectToSearch',
];

export default defineConfig({
  testDir: 'e2e',
  reporter: 'list',
  timeout: 60_000,
  workers: 1,
  projects: [
    { name: 'pages', testIgnore: 'preview.spec.ts' },
    { name: 'preview', testMatch: 'preview.spec.ts' },
  ],
  use: {
    viewport: { width: 390, height: 844 },
    launchOptions: {
      executablePath: process.env.CHROMIUM ?? which.sync('chromium'),
      args: [`--disable-features=${UNWANTED_FEATURES.join()}`],
    },
  },
  webServer: {
    command: 'npm run dev:server',
    env: { PORT: new URL(SERVER_URL).port, DATA_DIR: DATA_FOLDER },
    url: `${SERVER_URL}/health`,
  },
});
