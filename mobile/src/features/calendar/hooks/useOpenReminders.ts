import { router } from 'expo-router';
import { useEffect } from 'react';

import { useDevice } from '@/device/useDevice';

/** Opens the event of a tapped reminder, over any form that is being typed in. */
export function useOpenReminders(): void {
  const { reminders } = useDevice();
  useEffect(() => {
    return reminders.watchTaps((id) => router.push({ pathname: '/event-form', params: { id } }));
  }, [reminders]);
}
