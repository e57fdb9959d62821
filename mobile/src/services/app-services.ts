import type { QueryClient } from '@tanstack/react-query';
import { createContext, use } from 'react';

import type { Device } from '@/device/device';
import { openSlot, type Slot } from '@/storage/slot';
import type { Appearance } from '@/theme/colors';

import { type Api, createApi } from './api/api';
import { createConnection } from './api/connection';
import { createQueryClient } from './queries/query-client';
import { Session } from './session/session';

/** What lasts from launch to exit, whoever is signed in. */
interface AppServices {
  session: Session;
  /** For what the server tells anyone, signed in or not. */
  visitor: { api: Api; queries: QueryClient };
  appearance: Slot<Appearance>;
}

export function createAppServices(device: Device): AppServices {
  return {
    session: new Session(device),
    visitor: { api: createApi(createConnection(device.apiUrl).send), queries: createQueryClient() },
    appearance: openSlot(device.openStorage('preferences'), 'appearance'),
  };
}

export const AppServicesContext = createContext<AppServices | null>(null);

export function useAppServices(): AppServices {
  const services = use(AppServicesContext);
  if (!services) throw new Error('This screen is outside the root layout.');
  return services;
}
