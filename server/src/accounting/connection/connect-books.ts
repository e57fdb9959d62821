import type { Choice } from '@feenote/domain/api/accounting';

import { createCall } from './call.ts';
import { adoptCompany, checkCurrency } from './choose-company.ts';
import { spendConsent } from './consents.ts';
import { revokeAfter, revokeUnused } from './disconnect-books.ts';
import { redeemCode, type Tokens } from './oauth.ts';
import { type ProviderContext, withProvider } from './provider-context.ts';
import { findBooksConnection, saveCompanyChoices, saveLastError } from './queries.ts';
import { heldTokens } from './token-stores.ts';
import type { Parts } from '../../context.ts';
import { saveConnection } from '../../integrations/queries.ts';
import { BooksError, keepBooksError } from '../providers/books-error.ts';

/** A consent that fails becomes the integration's last error, and spoils no connection it has. */
export async function completeConsent(parts: Parts, callback: URLSearchParams): Promise<void> {
  const { context, provider } = spendConsent(parts, callback.get('state') ?? '');
  try {
    await connect(withProvider(context, provider), callback);
  } catch (error) {
    saveLastError(context, keepBooksError(error).message);
  }
}

async function connect(context: ProviderContext, callback: URLSearchParams): Promise<void> {
  const code = callback.get('code');
  if (!code) throw accessDenied(context);
  const store = heldTokens(await redeemCode(context, code));
  const call = createCall(context, store);
  const companies = await context.provider.listCompanies(call, callback);
  if (companies.length === 0) throw accessDenied(context);

  const company = obviousCompany(context, companies);
  try {
    if (company) await checkCurrency(context, call, company);
  } catch (error) {
    await revokeUnused(
      context,
      store,
      companies.map(({ id }) => id),
    ).catch(keepBooksError);
    throw error;
  }
  await revokeAfter(context, () => {
    saveTokens(context, store.read());
    if (company) adoptCompany(context, company);
    else saveCompanyChoices(context, companies);
  });
}

/** The only company, or the one whose dead connection this consent mends. */
function obviousCompany(context: ProviderContext, companies: Choice[]): Choice | undefined {
  if (companies.length === 1) return companies[0];
  const earlier = findBooksConnection(context);
  return companies.find(({ id }) => earlier?.blocked && id === earlier.accountId);
}

function saveTokens(context: ProviderContext, tokens: Tokens): void {
  saveConnection(context, {
    kind: 'accounting',
    provider: context.providerId,
    accountId: null,
    accountName: null,
    testMode: false,
    credentials: context.vault.seal(tokens),
  });
}

function accessDenied({ booksName }: ProviderContext): BooksError {
  return new BooksError('person', `Access was denied in ${booksName}. Connect again to allow it.`);
}
