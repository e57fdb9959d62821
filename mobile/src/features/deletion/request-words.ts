import type { DeletionRequest } from '@feenote/domain/api/deletion';
import { localDay } from '@feenote/domain/days';

import type { BadgeProps } from '@/components/Badge';
import type { ScreenFormats } from '@/services/useFormats';

const KINDS = { user: 'Team member', client: 'Client', firm: 'Firm' };

const BADGES: Record<DeletionRequest['status'], BadgeProps> = {
  received: { label: 'Scheduled', tone: 'accent' },
  erased: { label: 'Finishing', tone: 'accent' },
  done: { label: 'Erased', tone: 'good' },
  cancelled: { label: 'Canceled', tone: 'quiet' },
  declined: { label: 'Declined', tone: 'quiet' },
};

export function awaitsAnswer({ kind, status }: DeletionRequest): boolean {
  return kind === 'client' && status === 'received';
}

export function requestBadge(request: DeletionRequest): BadgeProps {
  if (request.isOverdue) return { label: 'Overdue', tone: 'bad' };
  return awaitsAnswer(request) ? { label: 'To decide', tone: 'caution' } : BADGES[request.status];
}

export function describeRequest(request: DeletionRequest, formats: ScreenFormats): string[] {
  return [KINDS[request.kind], describeDate(request, formats)];
}

function describeDate(request: DeletionRequest, { shortDay }: ScreenFormats): string {
  const { status, requestedAt, eraseOn, dueOn } = request;
  if (request.isOverdue) return `Was due ${shortDay(dueOn)}`;
  if (status === 'erased') return `Last traces go by ${shortDay(dueOn)}`;
  if (status !== 'received') return `Asked ${shortDay(localDay(new Date(requestedAt)))}`;
  return eraseOn ? `To be erased ${shortDay(eraseOn)}` : `Answer by ${shortDay(dueOn)}`;
}
