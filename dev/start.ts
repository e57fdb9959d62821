import { networkInterfaces } from 'node:os';

import concurrently from 'concurrently';

const API_PORT = process.env.PORT ?? '4310';
const BUNDLER_PORT = 8081;
const PREVIEW_PORT = 8099;

// A phone reaches this computer over the local network, and the browser over loopback.
const localNetwork = Object.values(networkInterfaces())
  .flat()
  .find((network) => network?.family === 'IPv4' && !network.internal);
const address = process.env.DEV_HOST ?? localNetwork?.address ?? '127.0.0.1';
const apiUrl = `http://${address}:${API_PORT}`;

console.log(`Browser preview  http://localhost:${PREVIEW_PORT}`);
console.log(`Phone bundler    http://${address}:${BUNDLER_PORT}`);

const { result } = concurrently(
  [
    {
      name: 'api',
      command: 'tsx watch --clear-screen=false dev/server/main.ts',
      env: { HOST: '0.0.0.0', PORT: API_PORT, PUBLIC_URL: apiUrl },
    },
    {
      name: 'phone',
      command: `expo start mobile --dev-client --port ${BUNDLER_PORT}`,
      env: { APP_VARIANT: 'development', API_URL: apiUrl },
    },
    {
      name: 'preview',
      command: `expo start dev/preview --localhost --port ${PREVIEW_PORT}`,
      env: { EXPO_PUBLIC_API_URL: `http://127.0.0.1:${API_PORT}` },
    },
  ],
  { prefix: 'name', padPrefix: true, killOthersOn: ['failure', 'success'] },
);

await result.catch(() => {
  process.exitCode = 1;
});
