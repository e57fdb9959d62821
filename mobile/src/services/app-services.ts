import { createContext, use } from 'react';

import type { Device } from '@/device/device';
import { openSlot, type Slot } from '@/storage/slot';
import type { Appearance } from '@/theme/colors';

import { Session } from './session/session';

/** What lasts from launch to exit, whoever is signed in. */
interface AppServices {
  session: Session;
  appearance: Slot<Appearance>;
}

export function createAppServices(device: Device): AppServices {
  return {
    session: new Session(device),
    appearance: openSlot(device.openStorage('preferences'), 'appearance'),
  };
}

export const AppServicesContext = createContext<AppServices | null>(null);

export function useAppServices(): AppServices {
  const services = use(AppServicesContext);
  if (!services) throw new Error('This screen is outside the root layout.');
  return services;
}
