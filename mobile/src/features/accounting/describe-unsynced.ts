import { accountingSchema } from '@feenote/domain/api/accounting';
import { formatCount } from '@feenote/domain/formats';

import type { Api } from '@/services/api/api';

import { ACCOUNTING_URL } from './queries';

/** What a sync has left out of the books, or null if they hold everything. */
export async function describeUnsynced(api: Api): Promise<string | null> {
  const { waitingCount, failedCount } = await api.get(ACCOUNTING_URL, accountingSchema);
  const count = waitingCount + failedCount;
  return count === 0 ? null : `Synced all but ${formatCount(count, 'record')}`;
}
