import type { Tokens } from './oauth.ts';
import { type BooksConnection, findBooksConnection, updateCredentials } from './queries.ts';
import type { FirmContext } from '../../context.ts';
import { BooksError } from '../providers/books-error.ts';

export interface TokenStore {
  read: () => Tokens;
  save: (tokens: Tokens) => void;
}

/** Reads afresh each time, so work under way sees a renewal, and ends with its connection. */
export function storedTokens(context: FirmContext, used: BooksConnection): TokenStore {
  return {
    read: () => {
      const connection = findBooksConnection(context);
      if (connection?.connectionId !== used.connectionId) {
        throw new BooksError('later', 'The connection to your books has just changed.');
      }
      return openTokens(context, connection);
    },
    save: (tokens) => updateCredentials(context, used, context.vault.seal(tokens)),
  };
}

/** For a connection that is not saved yet, or no longer. */
export function heldTokens(first: Tokens): TokenStore {
  let held = first;
  return {
    read: () => held,
    save: (tokens) => {
      held = tokens;
    },
  };
}

export function openTokens({ vault }: FirmContext, { credentials }: BooksConnection): Tokens {
  try {
    return vault.open<Tokens>(credentials);
  } catch {
    const message = 'The server can no longer read the saved connection. Connect again.';
    throw new BooksError('reconnect', message);
  }
}
