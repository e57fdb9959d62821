import type { DeletionRequest } from '@feenote/domain/api/deletion';
import { localDay } from '@feenote/domain/days';
import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';

import type { BadgeProps } from '@/components/Badge';
import { joinDetails } from '@/components/join-details';
import { ListRow } from '@/components/layout/ListRow';
import { type ScreenFormats, useFormats } from '@/services/useFormats';

const KINDS = { user: 'Team', client: 'Client', firm: 'Firm' };

const BADGES: Record<DeletionRequest['status'], BadgeProps> = {
  received: { label: 'Scheduled', tone: 'accent' },
  erased: { label: 'Finishing', tone: 'accent' },
  done: { label: 'Erased', tone: 'good' },
  cancelled: { label: 'Canceled', tone: 'quiet' },
  declined: { label: 'Declined', tone: 'quiet' },
};

export function RequestRow({ request }: { request: DeletionRequest }): ReactNode {
  const formats = useFormats();
  const href = hrefOf(request);
  return (
    <ListRow
      title={request.subjectName ?? 'Name erased'}
      titleColor={request.subjectName === null ? 'quiet' : 'text'}
      subtitle={joinDetails(KINDS[request.kind], describeDates(request, formats))}
      badge={badgeOf(request)}
      chevron={href !== null}
      onPress={href === null ? undefined : () => router.navigate(href)}
    />
  );
}

function describeDates(request: DeletionRequest, { shortDay }: ScreenFormats): string {
  const { status, requestedAt, eraseOn, dueOn } = request;
  const due = `due ${shortDay(dueOn)}`;
  if (status === 'received') return joinDetails(eraseOn && `goes ${shortDay(eraseOn)}`, due);
  return status === 'erased' ? due : `asked ${shortDay(localDay(new Date(requestedAt)))}`;
}

function badgeOf({ kind, status, isOverdue }: DeletionRequest): BadgeProps {
  if (isOverdue) return { label: 'Overdue', tone: 'bad' };
  if (kind === 'client' && status === 'received') return { label: 'To decide', tone: 'caution' };
  return BADGES[status];
}

/** Where an admin can act on it. A person's own request is theirs alone to cancel. */
function hrefOf({ kind, status, subjectId }: DeletionRequest): Href | null {
  if (status !== 'received' || kind === 'user') return null;
  return kind === 'firm' ? '/settings/close-firm' : `/client-deletion/${subjectId}`;
}
