import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { hide as hideSplash } from 'expo-splash-screen';
import { type ReactNode, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { Toasts } from '@/components/feedback/Toasts';
import { useDevice } from '@/device/useDevice';
import { STACK_OPTIONS } from '@/navigation/screen-options';
import { AppServicesContext, createAppServices, useAppServices } from '@/services/app-services';
import { FONT_FILES } from '@/theme/typography';

import { Themed } from '../components/Themed';
import { UnreadableScreen } from '../screens/UnreadableScreen';

export function RootLayout(): ReactNode {
  const device = useDevice();
  const [services] = useState(() => createAppServices(device));
  const appearance = useStore(services.appearance.store) ?? 'system';

  useEffect(() => device.setAppearance(appearance), [device, appearance]);

  useEffect(() => {
    void services.session.restore();
    return () => services.session.close();
  }, [services]);

  return (
    <AppServicesContext value={services}>
      <GestureHandlerRootView>
        <KeyboardProvider>
          <Themed appearance={appearance}>
            <RootStack />
            <Toasts />
          </Themed>
        </KeyboardProvider>
      </GestureHandlerRootView>
    </AppServicesContext>
  );
}

function RootStack(): ReactNode {
  const { status } = useStore(useAppServices().session.state);
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  const isReady = status !== 'opening' && (hasFonts || fontError !== null);

  useEffect(() => {
    if (isReady) hideSplash();
  }, [isReady]);

  if (!isReady) return null;
  if (status === 'unreadable') return <UnreadableScreen />;
  return (
    <Stack screenOptions={STACK_OPTIONS}>
      <Stack.Protected guard={status === 'signedIn'}>
        <Stack.Screen name="(signed-in)" />
      </Stack.Protected>
      <Stack.Protected guard={status === 'signedOut'}>
        <Stack.Screen name="(signed-out)/sign-in" />
      </Stack.Protected>
      <Stack.Screen name="portal/invite/[token]" />
    </Stack>
  );
}
