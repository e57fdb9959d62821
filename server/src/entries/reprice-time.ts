import { timeAmount } from '@feenote/domain/billing/amounts';
import { entryRate } from '@feenote/domain/billing/rates';

import { getStandingRates } from '../cases/rate-queries.ts';
import type { FirmContext } from '../context.ts';
import { listUnbilledTime, upsertTimeEntry } from './time-queries.ts';
import { stampRefresh } from '../sync/versions.ts';

/** Prices the case's unbilled time as if it were saved today. An override still wins. */
export function repriceUnbilledTime(context: FirmContext, caseId: string): void {
  for (const entry of listUnbilledTime(context, caseId, {})) {
    const rate = entryRate(entry, null, getStandingRates(context, entry));
    if (rate === entry.rate) continue;
    upsertTimeEntry(context, { ...entry, rate, amount: timeAmount({ ...entry, rate }) });
    stampRefresh(context, 'timeEntry', [entry.id]);
  }
}
