import type { DeletionRequest } from '@feenote/domain/api/deletion';
import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/layout/ListRow';
import { useFormats } from '@/services/useFormats';

import { describeRequest, requestBadge } from '../request-words';

export function RequestRow({ request }: { request: DeletionRequest }): ReactNode {
  const formats = useFormats();
  const href = hrefOf(request);
  return (
    <ListRow
      title={request.subjectName ?? 'Name erased'}
      titleColor={request.subjectName === null ? 'quiet' : 'text'}
      subtitle={describeRequest(request, formats)}
      badge={requestBadge(request)}

      onPress={href === null ? undefined : () => router.navigate(href)}
    />
  );
}

/** Where an admin can act on it. A person's own request is theirs alone to cancel. */
function hrefOf({ kind, status, subjectId }: DeletionRequest): Href | null {
  if (status !== 'received' || kind === 'user') return null;
  return kind === 'firm' ? '/settings/close-firm' : `/client-deletion/${subjectId}`;
}
