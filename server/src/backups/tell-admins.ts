import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns/format';

import type { FirmContext } from '../context.ts';
import { getFirm } from '../firm/queries.ts';
import { queueMailToAdmins } from '../mail/queue.ts';

const ACCESS_KEPT = 'Later changes to the team, to passwords and to portal access were kept.';
const ACCESS_LOST =
  'The latest changes to the team, to passwords and to portal access were lost. So no ' +
  'password works now, yours included. Each person sets a new one with “Forgot password”. ' +
  'If you recently deactivated or demoted someone, or turned off a client’s portal, do so again.';

export function tellAdmins(
  context: FirmContext,
  { backedUpAt, isAccessLost }: { backedUpAt: Date; isAccessLost: boolean },
): void {
  const time = format(new TZDate(backedUpAt, getFirm(context).timeZone), `PP 'at' p`);
  const paragraphs = [
    `Your firm’s data is as it was on ${time}.`,
    isAccessLost ? ACCESS_LOST : ACCESS_KEPT,
    'Ask everyone to sign in again on their phone, which then sends back the time, expenses, ' +
      'tasks and events that they saved since. Card payments are fetched from Stripe.',
    'Enter again any later clients, cases, invoices and other payments. If your books are ' +
      'connected, let them sync first: payments that had reached them come back.',
    'Before the next invoice is finalized, Feenote asks you to confirm its number.',
  ];
  queueMailToAdmins(context, {}, { subject: 'Feenote was restored from a backup', paragraphs });
}
