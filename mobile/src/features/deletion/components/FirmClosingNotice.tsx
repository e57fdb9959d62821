import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Notice } from '@/components/feedback/Notice';
import { useIsAdmin } from '@/services/session/useAccount';
import { useFormats } from '@/services/useFormats';

import { useFirmClosingDay } from '../queries';

/** With `leadsOn`, it takes an admin to where they can cancel, and others to their download. */
export function FirmClosingNotice({ leadsOn }: { leadsOn?: boolean }): ReactNode {
  const closesOn = useFirmClosingDay();
  const { dayOfWeek } = useFormats();
  const href = useIsAdmin() ? '/settings/close-firm' : '/delete-my-data';
  if (!closesOn) return null;
  return (
    <Notice
      tone="bad"
      title="The firm is closing"
      message={`All its data, your account too, will be erased on ${dayOfWeek(closesOn)}.`}
      onPress={leadsOn ? () => router.navigate(href) : undefined}
    />
  );
}
