import { TZDate } from '@date-fns/tz';
import { type Day, localDay } from '@feenote/domain/days';

import type { FirmContext } from '../context.ts';
import { getFirm } from './queries.ts';

/** The day at the firm's office, which dates its invoices and decides what is overdue. */
export function firmToday(context: FirmContext): Day {
  return localDay(new TZDate(context.clock(), getFirm(context).timeZone));
}
