import './dev/testing/midday-zone.cjs';

import { defineConfig } from '@playwright/test';
import which from 'which';

import { DATA_FOLDER, SERVER_URL } from './e2e/addresses.ts';

export default defineConfig({
  testDir: 'e2e',
  reporter: 'list',
  timeout: 60_000,
  use: {
    viewport: { width: 390, height: 844 },
    launchOptions: { executablePath: process.env.CHROMIUM ?? which.sync('chromium') },
  },
  webServer: {
    command: 'npm run dev:server',
    env: { PORT: new URL(SERVER_URL).port, DATA_DIR: DATA_FOLDER },
    url: `${SERVER_URL}/health`,
  },
});
