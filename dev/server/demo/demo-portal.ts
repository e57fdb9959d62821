import { enablePortal } from '@feenote/server/clients/save-client';
import type { UserContext } from '@feenote/server/context';
import { markRead } from '@feenote/server/messages/queries';
import { sendMessage } from '@feenote/server/messages/send-message';
import { settleInvoice, startCheckout } from '@feenote/server/online-payments/portal-checkout';
import { subDays } from 'date-fns/subDays';

import type { DemoThread } from './demo-data.ts';
import { backdated } from './demo-work.ts';
import { paySession, sessionAt } from '../stand-ins/stripe/sessions.ts';
import type { StripeStandIn } from '../stand-ins/stripe/stand-in.ts';

/** Leaves the last message unread. */
export function converse(admin: UserContext, clientId: string, thread: DemoThread): void {
  const authors = { firm: admin, client: { ...admin, user: undefined } };
  const messages = thread.map(([daysAgo, sender, body]) =>
    sendMessage(backdated(authors[sender], daysAgo), { clientId, sender }, { body }),
  );
  for (const message of messages.slice(0, -1)) markRead(admin, message.sender, message);
  // Last, so that no notices of these old messages are mailed.
  enablePortal(admin, clientId);
}

export async function payOnline(
  context: UserContext,
  stripe: StripeStandIn,
  invoiceId: string,
  daysAgo: number,
): Promise<void> {
  const { publicUrl, clock } = context;
  const url = await startCheckout(context, invoiceId, {
    returnUrl: publicUrl,
    cancelUrl: publicUrl,
  });
  paySession(stripe, sessionAt(stripe, url), subDays(clock(), daysAgo));
  await settleInvoice(context, invoiceId);
}
