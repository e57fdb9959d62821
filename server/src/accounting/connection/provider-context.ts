import { BOOKS_NAMES, type BooksProviderId } from '@feenote/domain/api/accounting';

import type { FirmContext } from '../../context.ts';
import { BooksError } from '../providers/books-error.ts';
import type { Provider } from '../providers/provider.ts';

/** One firm's dealings with one provider. */
export interface ProviderContext extends FirmContext {
  providerId: BooksProviderId;
  provider: Provider;
  booksName: string;
  /** Set for the sync's own work, which can break off between any two calls and go on later. */
  stopping?: AbortSignal;
}

export function withProvider(context: FirmContext, providerId: BooksProviderId): ProviderContext {
  const provider = context.books[providerId];
  const booksName = BOOKS_NAMES[providerId];
  if (!provider) throw new BooksError('reconnect', `This server no longer offers ${booksName}.`);
  return { ...context, providerId, provider, booksName };
}
