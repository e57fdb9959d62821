import type { DeletionRequest } from '@feenote/domain/api/deletion';
import type { ReactNode } from 'react';

import { Notice } from '@/components/feedback/Notice';
import { useFormats } from '@/services/useFormats';

export function DeadlineNotice({ request }: { request: DeletionRequest }): ReactNode {
  const day = useFormats().dayOfWeek(request.dueOn);
  return (
    <Notice
      tone={request.isOverdue ? 'bad' : 'accent'}
      icon="calendar-outline"
      title="They have asked to be deleted"
      message={request.isOverdue ? `Your answer was due on ${day}.` : `Answer by ${day}.`}
    />
  );
}
