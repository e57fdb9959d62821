import type { BooksProviderId } from '@feenote/domain/api/accounting';

import type { BooksStandIn, Company, StandInOptions } from './books-stand-in.ts';
import { startQuickBooksStandIn } from './quickbooks/stand-in.ts';
import { startXeroStandIn } from './xero/stand-in.ts';

export type BooksStandIns = Record<BooksProviderId, BooksStandIn>;

export async function startBooks(options: StandInOptions): Promise<BooksStandIns> {
  return {
    quickbooks: await startQuickBooksStandIn(options),
    xero: await startXeroStandIn(options),
  };
}

/** Revokes a company's access, so that the next Allow reconnects it and makes no new one. */
export function revokeUntilAllowed(standIn: BooksStandIn, company: Company): void {
  company.revokeAccess();
  standIn.nextConsent = [company];
}
