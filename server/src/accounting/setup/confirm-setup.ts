import type { BooksSetup, Choice, SetupForm } from '@feenote/domain/api/accounting';

import { findSetup, forgetLinks, saveSetup } from './queries.ts';
import { logActivity } from '../../activity/queries.ts';
import type { UserContext } from '../../context.ts';
import { brokenRule } from '../../http/refusal.ts';
import { type ConnectedContext, forAdmin, openBooks } from '../connection/open-books.ts';
import type { Mapping } from '../providers/provider.ts';
import { dropInvoicesLeftOut, queueFailed, queueUnsent } from '../queue/enqueue.ts';

/** Starts the sync, or changes how it goes on. What is in the books stays as it was sent. */
export function confirmSetup(admin: UserContext, setup: BooksSetup): Promise<void> {
  return forAdmin(admin, async (context) => {
    const books = openBooks(context);
    checkChoices(setup, await books.readChoices());
    const mapping = await books.prepare(setup);
    context.database.transaction(() => startSyncing(context, setup, mapping));
  });
}

function checkChoices(setup: BooksSetup, choices: Omit<SetupForm, 'values'>): void {
  checkChoice(setup, 'feesAccountId', choices.incomeAccounts);
  checkChoice(setup, 'expensesAccountId', choices.incomeAccounts);
  checkChoice(setup, 'depositAccountId', choices.depositAccounts);
  if (setup.taxCodeId !== null) checkChoice(setup, 'taxCodeId', choices.taxCodes);
}

function checkChoice(setup: BooksSetup, field: keyof BooksSetup, choices: Choice[]): void {
  if (choices.some(({ id }) => id === setup[field])) return;
  throw brokenRule(field, 'Your books no longer have this one. Choose another.');
}

function startSyncing(context: ConnectedContext, setup: BooksSetup, mapping: Mapping): void {
  const earlier = findSetup(context, context.connection);
  if (!earlier) forgetLinks(context);
  const pulledAt = earlier?.pulledAt ?? context.clock().toISOString();
  saveSetup(context, context.connection, { ...setup, mapping, pulledAt });
  dropInvoicesLeftOut(context);
  queueUnsent(context);
  queueFailed(context);
  logActivity(context, 'updated', 'integration', 'accounting');
}
