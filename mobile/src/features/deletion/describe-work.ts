import type { DeletionOutlook } from '@feenote/domain/api/deletion';
import { formatCount } from '@feenote/domain/formats';
import { compact } from 'es-toolkit/array';

/** `412 time entries, 37 expenses`, without a kind of which there is none. */
export function describeWork({ timeEntries, expenses }: DeletionOutlook['counts']): string {
  return compact([
    timeEntries > 0 && formatCount(timeEntries, 'time entry', 'time entries'),
    expenses > 0 && formatCount(expenses, 'expense'),
  ]).join(', ');
}
