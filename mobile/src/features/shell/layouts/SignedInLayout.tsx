import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { SheetHost } from '@/components/layout/SheetHost';
import { useOpenReminders } from '@/features/calendar/hooks/useOpenReminders';
import { usePreparedCaseSearch } from '@/features/cases/hooks/usePreparedCaseSearch';
import { useClearSavedTimer } from '@/features/timer/hooks/useClearSavedTimer';
import { MODAL_OPTIONS } from '@/navigation/screen-options';
import { useAppServices } from '@/services/app-services';
import { AccountContext, useIsAdmin } from '@/services/session/useAccount';

export function SignedInLayout(): ReactNode {
  const session = useStore(useAppServices().session.state);
  if (session.status !== 'signedIn') return null;
  return (
    <AccountContext value={session.account}>
      <QueryClientProvider client={session.account.queries}>
        <SheetHost>
          <TabsAndModals />
        </SheetHost>
      </QueryClientProvider>
    </AccountContext>
  );
}

function TabsAndModals(): ReactNode {
  const isAdmin = useIsAdmin();
  useClearSavedTimer();
  useOpenReminders();
  usePreparedCaseSearch();
  return (
    <Stack screenOptions={MODAL_OPTIONS}>
      <Stack.Screen name="(tabs)" options={{ presentation: 'card' }} />
      <Stack.Protected guard={isAdmin}>
        <Stack.Screen name="(modals)/billing-form" />
        <Stack.Screen name="(modals)/books-form" />
        <Stack.Screen name="(modals)/case-form" />
        <Stack.Screen name="(modals)/client-form" />
        <Stack.Screen name="(modals)/invoice-builder" />
        <Stack.Screen name="(modals)/invoice-preview" />
        <Stack.Screen name="(modals)/letterhead-form" />
        <Stack.Screen name="(modals)/member-form" />
        <Stack.Screen name="(modals)/next-number-form" />
        <Stack.Screen name="(modals)/payment-form" />
        <Stack.Screen name="(modals)/refund-form" />
        <Stack.Screen name="(modals)/send-form" />
        <Stack.Screen name="(modals)/stripe-form" />
        <Stack.Screen name="thread" options={{ presentation: 'card', animation: 'default' }} />
      </Stack.Protected>
    </Stack>
  );
}
