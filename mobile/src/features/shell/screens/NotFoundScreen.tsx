import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { useStartHref } from '@/navigation/useStartHref';

/** A link that names no screen just opens the app. */
export function NotFoundScreen(): ReactNode {
  return <Redirect href={useStartHref()} />;
}
