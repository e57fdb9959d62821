import { EDITABLE_KINDS, type EditableKind } from '@feenote/domain/api/sync';
import { formatCount } from '@feenote/domain/formats';
import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';

import { Notice } from '@/components/feedback/Notice';
import { useUnsentCount } from '@/services/sync/useUnsentCount';

const PLACES: Record<EditableKind, { one: string; many: string; href: Href }> = {
  timeEntry: { one: 'time entry needs', many: 'time entries need', href: '/timesheet' },
  expense: { one: 'expense needs', many: 'expenses need', href: '/timesheet?kind=expense' },
  task: { one: 'task needs', many: 'tasks need', href: '/tasks' },
  event: { one: 'event needs', many: 'events need', href: '/calendar' },
};

/** Points to changes that the server did not take, so that none goes unnoticed. */
export function DecisionNotices(): ReactNode {
  return EDITABLE_KINDS.map((kind) => <DecisionNotice key={kind} kind={kind} />);
}

function DecisionNotice({ kind }: { kind: EditableKind }): ReactNode {
  const count = useUnsentCount((local) => local.kind === kind && local.setback !== null);
  if (count === 0) return null;
  const { one, many, href } = PLACES[kind];
  return (
    <Notice
      tone="caution"
      message={`${formatCount(count, one, many)} your decision`}
      onPress={() => router.navigate(href)}
    />
  );
}
