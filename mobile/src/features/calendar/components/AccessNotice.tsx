import { type ComponentProps, type ReactNode, useEffect, useState } from 'react';

import { Notice } from '@/components/feedback/Notice';
import { useDevice } from '@/device/useDevice';

const REFUSALS = {
  calendar: {
    icon: 'calendar-outline',
    title: 'Allow the calendar in Settings',
    message: 'Until then, this event is saved in Feenote only.',
  },
  reminders: {
    icon: 'notifications-off-outline',
    title: 'Allow notifications in Settings',
    message: 'Until then, this phone shows none of your reminders.',
  },
} satisfies Record<string, Partial<ComponentProps<typeof Notice>>>;

/** Asks for a permission when it appears, and offers Settings for as long as that is refused. */
export function AccessNotice({ to }: { to: keyof typeof REFUSALS }): ReactNode {
  const device = useDevice();
  const [hasAccess, setHasAccess] = useState(true);

  useEffect(() => {
    void device[to].askAccess().then(setHasAccess);
    return device.watchForeground(() => void device[to].hasAccess().then(setHasAccess));
  }, [device, to]);

  if (hasAccess) return null;
  return <Notice tone="caution" {...REFUSALS[to]} onPress={() => void device.openSettings()} />;
}
