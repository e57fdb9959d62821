import { createCall, currentTokens } from './call.ts';
import { type ProviderContext, withProvider } from './provider-context.ts';
import {
  type BooksConnection,
  findBooksConnection,
  isCompanyInUse,
  listCompanyChoices,
} from './queries.ts';
import { heldTokens, openTokens, type TokenStore } from './token-stores.ts';
import { logActivity } from '../../activity/queries.ts';
import type { FirmContext, UserContext } from '../../context.ts';
import { deleteIntegration } from '../../integrations/queries.ts';
import { waitBriefly } from '../../jobs/wait-briefly.ts';
import { keepBooksError } from '../providers/books-error.ts';
import { unconfirmSetup } from '../setup/queries.ts';

/** The links and the queue stay, for when the same company is connected again. */
export function disconnectBooks(context: UserContext): Promise<void> {
  return revokeAfter(context, () => {
    const wasConnected = findBooksConnection(context) !== undefined;
    deleteIntegration(context, 'accounting');
    unconfirmSetup(context);
    if (wasConnected) logActivity(context, 'disconnected', 'integration', 'accounting');
  });
}

/**
 * Commits a change that ends or replaces the firm's connection, and then revokes that one's tokens.
 * Where the provider cannot be reached, they are forgotten all the same.
 */
export async function revokeAfter(context: FirmContext, change: () => void): Promise<void> {
  const ended = findBooksConnection(context);
  const choiceIds = listCompanyChoices(context).map(({ id }) => id);
  context.database.transaction(change);
  if (!ended) return;
  const companyIds = ended.accountId ? [ended.accountId] : choiceIds;
  await waitBriefly(context, revokeConnection(context, ended, companyIds).catch(keepBooksError));
}

export async function revokeUnused(
  context: ProviderContext,
  store: TokenStore,
  companyIds: string[],
): Promise<void> {
  for (const id of companyIds) {
    if (isCompanyInUse(context, context.providerId, id)) continue;
    const { refreshToken } = await currentTokens(context, store);
    await context.provider.revoke(createCall(context, store), id, refreshToken);
  }
}

async function revokeConnection(
  context: FirmContext,
  ended: BooksConnection,
  companyIds: string[],
): Promise<void> {
  const store = heldTokens(openTokens(context, ended));
  await revokeUnused(withProvider(context, ended.provider), store, companyIds);
}
