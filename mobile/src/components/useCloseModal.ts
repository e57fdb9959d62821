import { router, useNavigation } from 'expo-router';
import { useEffect, useRef } from 'react';

/** Closes this modal screen, and then takes any next step. */
export function useCloseModal(): (next?: () => void) => void {
  const navigation = useNavigation();
  const nextStep = useRef<() => void>(undefined);

  // Only once the modal has gone: a link followed from it would open in the first tab.
  useEffect(() => () => nextStep.current?.(), []);

  return (next) => {
    nextStep.current = next;
    // The person may have closed it already, while a slow save was under way.
    if (navigation.isFocused()) router.back();
  };
}
