import type { DeletionOutlook } from '@feenote/domain/api/deletion';
import { formatCount } from '@feenote/domain/formats';

import type { DataKind } from './components/FateSection';

/** The row for tasks and events, among what is erased or kept. */
export function agendaKind(
  { tasksAndEvents: count }: DeletionOutlook['counts'],
  subtitle: string,
): DataKind {
  const title = formatCount(count, 'task or event', 'tasks and events');
  return { icon: 'calendar-outline', title, subtitle, count };
}
