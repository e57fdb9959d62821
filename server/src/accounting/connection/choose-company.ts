import type { Choice } from '@feenote/domain/api/accounting';

import { forAdmin } from './open-books.ts';
import type { ProviderContext } from './provider-context.ts';
import { listCompanyChoices, saveCompany } from './queries.ts';
import { logActivity } from '../../activity/queries.ts';
import type { FirmContext, UserContext } from '../../context.ts';
import { getFirm } from '../../firm/queries.ts';
import { brokenRule } from '../../http/refusal.ts';
import { BooksError } from '../providers/books-error.ts';
import type { Call } from '../providers/provider.ts';

/** Repeating the call changes nothing. */
export function chooseCompany(admin: UserContext, companyId: string): Promise<void> {
  return forAdmin(admin, async (context) => {
    if (context.connection.accountId === companyId) return;
    const company = listCompanyChoices(context).find(({ id }) => id === companyId);
    if (!company) throw brokenRule('companyId', 'Choose one of the companies in the list.');
    await checkCurrency(context, context.call, company);
    adoptCompany(context, company);
  });
}

export async function checkCurrency(
  context: ProviderContext,
  call: Call,
  company: Choice,
): Promise<void> {
  const ours = getFirm(context).currency;
  const theirs = await context.provider.open(call, company.id, ours).readCurrency();
  if (theirs === ours) return;
  throw new BooksError(
    'person',
    `${company.name} keeps its books in ${theirs}, and you bill in ${ours}. ` +
      `Choose a company that uses ${ours}.`,
  );
}

export function adoptCompany(context: FirmContext, company: Choice): void {
  context.database.transaction(() => {
    saveCompany(context, company);
    logActivity(context, 'connected', 'integration', 'accounting');
  });
}
