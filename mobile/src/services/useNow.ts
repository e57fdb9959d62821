import { type Day, localDay } from '@feenote/domain/days';
import { useSyncExternalStore } from 'react';

import { useDevice } from '@/device/useDevice';

const MINUTE_MS = 60_000;

/** Something read off the phone's clock, such as the day. Redraws only when that changes. */
export function useNow<Value extends string | number | boolean>(
  read: (now: Date) => Value,
  checkEveryMs = MINUTE_MS,
): Value {
  const device = useDevice();

  function subscribe(onChange: () => void): () => void {
    const timer = setInterval(onChange, checkEveryMs);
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
