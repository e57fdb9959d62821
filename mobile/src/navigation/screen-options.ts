import type { NativeStackNavigationOptions } from 'expo-router';

/** Screens draw their own `Header`. */
export const STACK_OPTIONS: NativeStackNavigationOptions = { headerShown: false };

export const MODAL_OPTIONS: NativeStackNavigationOptions = {
  ...STACK_OPTIONS,
  presentation: 'fullScreenModal',
  animation: 'slide_from_bottom',
};
