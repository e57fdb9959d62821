import type { Href } from 'expo-router';
import { useStore } from 'zustand';

import { useAppServices } from '@/services/app-services';

/** The screen that the app opens on when no link says otherwise. */
export function useStartHref(): Href {
  const { status } = useStore(useAppServices().session.state);
  return status === 'signedIn' ? '/' : '/sign-in';
}
