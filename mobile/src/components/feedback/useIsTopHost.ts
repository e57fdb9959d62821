import { useEffect, useId } from 'react';
import { createStore, useStore } from 'zustand';

const hostIds = createStore<string[]>(() => []);

/** Whether the caller was mounted after every other host of toasts. */
export function useIsTopHost(): boolean {
  const id = useId();

  useEffect(() => {
    hostIds.setState((ids) => [...ids, id], true);
    return () => hostIds.setState((ids) => ids.filter((other) => other !== id), true);
  }, [id]);

  return useStore(hostIds, (ids) => ids.at(-1) === id);
}
