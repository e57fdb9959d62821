import { addMinutes } from 'date-fns/addMinutes';
import { subMinutes } from 'date-fns/subMinutes';

import type { SyncContext } from './context.ts';
import { scheduleSync } from '../../integrations/queries.ts';
import { queueChanged, queueEveryLinkedInvoice } from '../queue/enqueue.ts';
import { markPulled } from '../setup/queries.ts';

/** The provider's clock is not ours, and it may list a change a little late. */
const OVERLAP_MINUTES = 5;

/** Only queues the invoices that changed in the books. They are then compared like any other. */
export async function pullIfDue(context: SyncContext): Promise<boolean> {
  const { connection, company, provider } = context;
  const now = context.clock();
  if (connection.syncAt > now.toISOString()) return false;

  const changes = await company.listChanges(subMinutes(context.pulledAt, OVERLAP_MINUTES), now);
  const nextPull = addMinutes(now, provider.limits.pullEveryMinutes);
  context.database.transaction(() => {
    if (changes) queueChanged(context, changes);
    else queueEveryLinkedInvoice(context);
    markPulled(context, now.toISOString());
    scheduleSync(context, connection, nextPull.toISOString());
  });
  return true;
}
