import { createCall } from './call.ts';
import { noteFailure } from './note-failure.ts';
import { type ProviderContext, withProvider } from './provider-context.ts';
import { type BooksConnection, findBooksConnection } from './queries.ts';
import { storedTokens } from './token-stores.ts';
import type { FirmContext, UserContext } from '../../context.ts';
import { getFirm } from '../../firm/queries.ts';
import { Refusal, wrongState } from '../../http/refusal.ts';
import { keepBooksError } from '../providers/books-error.ts';
import type { Books, Call } from '../providers/provider.ts';

/** Work over the firm's saved connection. */
export interface ConnectedContext extends ProviderContext {
  connection: BooksConnection;
  call: Call;
}

export function withConnection(
  firm: FirmContext,
  connection: BooksConnection,
  stopping?: AbortSignal,
): ConnectedContext {
  const context = { ...withProvider(firm, connection.provider), stopping };
  return { ...context, connection, call: createCall(context, storedTokens(context, connection)) };
}

export function openBooks(context: ConnectedContext): Books {
  const { accountId } = context.connection;
  if (!accountId) throw wrongState('no_company', 'Choose a company first.');
  return context.provider.open(context.call, accountId, getFirm(context).currency);
}

/** Runs an admin's request on the connection, and answers any failure in words. */
export async function forAdmin<Result>(
  admin: UserContext,
  work: (context: ConnectedContext) => Promise<Result>,
): Promise<Result> {
  const connection = findBooksConnection(admin);
  if (!connection) throw new Refusal(404, 'not_connected', 'Connect your books first.');
  try {
    return await work(withConnection(admin, connection));
  } catch (error) {
    const failure = keepBooksError(error);
    if (failure.needs === 'reconnect') noteFailure(admin, connection, failure);
    const advice = failure.needs === 'later' ? ' Try again in a minute.' : '';
    throw wrongState(`books_${failure.needs}`, `${failure.message}${advice}`);
  }
}
