import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useAppServices } from '@/services/app-services';

/** A link that names no screen just opens the app. */
export function NotFoundScreen(): ReactNode {
  const { status } = useStore(useAppServices().session.state);
  return <Redirect href={status === 'signedIn' ? '/' : '/sign-in'} />;
}
