import { sortBy } from 'es-toolkit/array';
import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';

import { Notice } from '@/components/feedback/Notice';
import { useFormats } from '@/services/useFormats';

import { useUnansweredRequests } from '../queries';

/** Leads an admin to the clients' requests, with the nearest deadline. */
export function UnansweredNotice(): ReactNode {
  const { shortDay } = useFormats();
  const requests = sortBy(useUnansweredRequests(), ['dueOn']);
  const [soonest] = requests;
  if (!soonest) return null;

  const isOnlyOne = requests.length === 1;
  const href: Href = isOnlyOne ? `/client-deletion/${soonest.subjectId}` : '/settings/requests';
  const day = shortDay(soonest.dueOn);
  return (
    <Notice
      tone={soonest.isOverdue ? 'bad' : 'caution'}
      title={isOnlyOne ? 'Deletion request' : `${requests.length} deletion requests`}
      message={soonest.isOverdue ? `An answer was due ${day}.` : `An answer is due by ${day}.`}
      onPress={() => router.navigate(href)}
    />
  );
}
