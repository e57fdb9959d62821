import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import type { Device } from '@/device/device';
import { DeviceContext } from '@/device/useDevice';

const routes = require.context('./app');

/** The whole app, on the device that an entry point hands in. */
export function Root({ device }: { device: Device }): ReactNode {
  return (
    <DeviceContext value={device}>
      <ExpoRoot context={routes} />
    </DeviceContext>
  );
}
