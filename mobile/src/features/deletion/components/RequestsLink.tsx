import type { ReactNode } from 'react';

import { LinkRow } from '@/components/layout/LinkRow';

import { useRequests } from '../queries';
import { awaitsAnswer } from '../request-words';

export function RequestsLink(): ReactNode {
  // Open requests come first, so the first page tells.
  const isAnswerDue = useRequests().items?.some(awaitsAnswer);

  return (
    <LinkRow
      icon={isAnswerDue ? 'alert-circle-outline' : 'shield-checkmark-outline'}
      tone={isAnswerDue ? 'caution' : 'accent'}
      title="Deletion requests"
      subtitle={isAnswerDue ? 'A client awaits your answer' : 'From clients and the team'}
      href="/settings/requests"
    />
  );
}
