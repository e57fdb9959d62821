import { getUnixTime } from 'date-fns/getUnixTime';
import { subHours } from 'date-fns/subHours';
import type Stripe from 'stripe';
import { z } from 'zod';

import { ask } from './calls.ts';
import { HOURS_CLOCKS_MAY_DIFFER } from '../../backups/follow-ups.ts';

// Other software can use the same account. Feenote's sessions are those that return to an invoice.
const RETURN_PATH = /\/portal\/[\da-f-]{36}\/invoices\/([\da-f-]{36})\/return$/;

const listedSchema = z.object({ id: z.string(), success_url: z.string().nullish() });

export interface PortalSession {
  sessionId: string;
  invoiceId: string;
}

/** The checkouts that the portal has opened since then, oldest first. */
export async function listPortalSessions(sdk: Stripe, since: string): Promise<PortalSession[]> {
  const created = { gte: getUnixTime(subHours(since, HOURS_CLOCKS_MAY_DIFFER)) };
  const list = sdk.checkout.sessions.list({ created, limit: 100 });
  const sessions = await ask(z.array(listedSchema), list.autoPagingToArray({ limit: 10_000 }));
  return sessions.toReversed().flatMap(({ id, success_url }) => {
    const invoiceId = RETURN_PATH.exec(success_url ?? '')?.[1];
    return invoiceId ? { sessionId: id, invoiceId } : [];
  });
}
