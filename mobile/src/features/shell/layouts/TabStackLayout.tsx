import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { STACK_OPTIONS } from '@/navigation/screen-options';
import { anchorOf } from '@/navigation/tabs';
import { useIsAdmin } from '@/services/session/useAccount';

export function TabStackLayout({ segment }: { segment: string }): ReactNode {
  const isAdmin = useIsAdmin();
  return (
    <Stack screenOptions={STACK_OPTIONS} initialRouteName={anchorOf(segment)}>
      <Stack.Protected guard={isAdmin}>
        <Stack.Screen name="client-deletion/[id]" />
        <Stack.Screen name="clients/index" />
        <Stack.Screen name="clients/[id]" />
        <Stack.Screen name="invoices/index" />
        <Stack.Screen name="invoices/[id]/index" />
        <Stack.Screen name="invoices/[id]/ledes" />
        <Stack.Screen name="invoices/[id]/lines" />
        <Stack.Screen name="messages" />
        <Stack.Screen name="payments" />
        <Stack.Screen name="settings/books-problems" />
        <Stack.Screen name="settings/close-firm" />
        <Stack.Screen name="settings/integrations" />
        <Stack.Screen name="settings/requests/index" />
        <Stack.Screen name="settings/team/index" />
        <Stack.Screen name="settings/team/[id]" />
      </Stack.Protected>
    </Stack>
  );
}
