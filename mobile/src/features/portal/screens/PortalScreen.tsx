import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { AboveKeyboard } from '@/components/layout/AboveKeyboard';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { useStartHref } from '@/navigation/useStartHref';

import { PortalView } from '../components/PortalView';

/** What an invitation opens, for a client, who has no account in the app. */
export function PortalScreen(): ReactNode {
  const { token } = useLocalSearchParams<{ token: string }>();
  const startHref = useStartHref();
  const close = (): void => (router.canGoBack() ? router.back() : router.replace(startHref));
  return (
    <Screen>
      <Header title="Client portal" closes onLeave={close} />
      {/* On iOS a web view makes room for the keyboard by itself. */}
      <AboveKeyboard enabled={Platform.OS === 'android'}>
        <PortalView path={`/portal/invite/${encodeURIComponent(token)}`} />
      </AboveKeyboard>
    </Screen>
  );
}
