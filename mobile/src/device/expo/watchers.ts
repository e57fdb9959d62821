import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

export function watchNetwork(listener: (isConnected: boolean) => void): () => void {
  const subscription = addNetworkStateListener(({ isConnected }) => listener(isConnected ?? true));
  return () => subscription.remove();
}

export function watchForeground(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
}
