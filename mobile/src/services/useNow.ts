import { type Day, localDay } from '@feenote/domain/days';
import { useSyncExternalStore } from 'react';

import { useDevice } from '@/device/useDevice';

const CHECK_EVERY_MS = 60_000;

/** Something read off the phone's clock, such as the day. Redraws only when that changes. */
export function useNow<Value extends string | number>(read: (now: Date) => Value): Value {
  const device = useDevice();

  function subscribe(onChange: () => void): () => void {
    const timer = setInterval(onChange, CHECK_EVERY_MS);
    const stopWatching = device.watchForeground(onChange);
    return () => {
      clearInterval(timer);
      stopWatching();
    };
  }
  return useSyncExternalStore(subscribe, () => read(new Date()));
}

export function useToday(): Day {
  return useNow(localDay);
}
