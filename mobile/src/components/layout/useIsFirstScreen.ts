import { useRoute } from 'expo-router';
import { useNavigationState } from 'expo-router/react-navigation';

/** Whether this screen is the one that its stack starts on. */
export function useIsFirstScreen(): boolean {
  const { key } = useRoute();
  return useNavigationState((state) => state.routes[0]?.key === key);
}
