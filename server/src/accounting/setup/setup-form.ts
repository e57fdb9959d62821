import type { Choice, SetupForm } from '@feenote/domain/api/accounting';

import { findSetup } from './queries.ts';
import type { FirmContext, UserContext } from '../../context.ts';
import { getFirm } from '../../firm/queries.ts';
import { firmToday } from '../../firm/today.ts';
import { forAdmin, openBooks } from '../connection/open-books.ts';

// Account names, the likeliest first.
const FEES = [/legal|professional/i, /service/i, /^sales$/i];
const EXPENSES = [/reimburs|disburs|expense/i];
const DEPOSITS = [/operating/i, /checking|business|current/i];

/** Payments are earned fees, which must never be booked as clients' money. */
const TRUST = /trust|iolta|escrow|client/i;

export function readSetupForm(admin: UserContext): Promise<SetupForm> {
  return forAdmin(admin, async (context) => {
    const choices = await openBooks(context).readChoices();
    const values = findSetup(context, context.connection) ?? likelyValues(context, choices);
    return { ...choices, values };
  });
}

function likelyValues(
  context: FirmContext,
  { incomeAccounts, depositAccounts, taxCodes }: Omit<SetupForm, 'values'>,
): SetupForm['values'] {
  const fees = likeliest(incomeAccounts, FEES) ?? incomeAccounts[0];
  const expenses = likeliest(incomeAccounts, EXPENSES) ?? fees;
  const ownAccounts = depositAccounts.filter(({ name }) => !TRUST.test(name));
  const deposits = likeliest(ownAccounts, DEPOSITS) ?? ownAccounts[0];
  const { defaultTaxPct } = getFirm(context);
  const taxCode = taxCodes.find(({ percent }) => percent > 0 && percent === defaultTaxPct);
  return {
    feesAccountId: fees?.id,
    expensesAccountId: expenses?.id,
    depositAccountId: deposits?.id,
    taxCodeId: taxCode?.id ?? null,
    // Earlier invoices may have been entered by hand.
    syncFrom: firmToday(context),
  };
}

function likeliest(accounts: Choice[], names: RegExp[]): Choice | undefined {
  return names.flatMap((pattern) => accounts.filter(({ name }) => pattern.test(name)))[0];
}
