import { Tabs } from 'expo-router/js-tabs';
import { type ReactNode, useState } from 'react';

import { TabBar } from '@/navigation/TabBar';
import { useIsAdmin } from '@/services/session/useAccount';

import { AddButton } from '../components/AddButton';
import { AddSheet } from '../components/AddSheet';
import { useFollowRole } from '../hooks/useFollowRole';

export function TabsLayout(): ReactNode {
  const isAdmin = useIsAdmin();
  const [isAdding, setIsAdding] = useState(false);
  useFollowRole();
  return (
    <>
      <Tabs
        screenOptions={{ headerShown: false }}
        tabBar={(props) => (
          <TabBar {...props}>
            <AddButton onPress={() => setIsAdding(true)} />
          </TabBar>
        )}
      >
        <Tabs.Screen name="(home)" />
        <Tabs.Protected guard={isAdmin}>
          <Tabs.Screen name="(clients)" />
          <Tabs.Screen name="(invoices)" />
        </Tabs.Protected>
        <Tabs.Protected guard={!isAdmin}>
          <Tabs.Screen name="(cases)" />
          <Tabs.Screen name="(calendar)" />
        </Tabs.Protected>
        <Tabs.Screen name="(more)" />
      </Tabs>
      {isAdding && <AddSheet onClose={() => setIsAdding(false)} />}
    </>
  );
}
