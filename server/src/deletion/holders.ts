import { BOOKS_NAMES } from '@feenote/domain/api/accounting';
import type { Integration } from '@feenote/domain/api/integrations';

import type { FirmContext } from '../context.ts';

interface Holder {
  provider: NonNullable<Integration['provider']>;
}

const NAMES = { ...BOOKS_NAMES, stripe: 'Stripe' };

// A service keeps what it was sent after it is disconnected, so these go by what was sent.

export function listFirmHolders({ database, firmId }: FirmContext): string[] {
  const holders = database.all<Holder>(
    `SELECT provider FROM integrations WHERE firmId = :firmId AND connectionId IS NOT NULL
     UNION SELECT provider FROM books_setups WHERE firmId = :firmId
     UNION SELECT 'stripe' WHERE EXISTS (SELECT 1 FROM checkouts WHERE firmId = :firmId)`,
    { firmId },
  );
  return holders.map(({ provider }) => NAMES[provider]);
}

export function listClientHolders({ database, firmId }: FirmContext, clientId: string): string[] {
  const holders = database.all<Holder>(
    `SELECT provider FROM books_setups JOIN clients USING (firmId)
     WHERE firmId = :firmId AND id = :clientId AND accountingRef IS NOT NULL
     UNION ALL SELECT 'stripe' WHERE EXISTS (
       SELECT 1 FROM checkouts WHERE invoiceId IN
         (SELECT id FROM invoices WHERE firmId = :firmId AND clientId = :clientId))`,
    { firmId, clientId },
  );
  return holders.map(({ provider }) => NAMES[provider]);
}
