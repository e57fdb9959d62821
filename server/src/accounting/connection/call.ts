import { accessEnded, renewTokens, type Tokens } from './oauth.ts';
import { paced } from './pace.ts';
import type { ProviderContext } from './provider-context.ts';
import { send } from './send.ts';
import type { TokenStore } from './token-stores.ts';
import { inTurn } from '../../jobs/in-turn.ts';
import { BooksError } from '../providers/books-error.ts';
import type { Call } from '../providers/provider.ts';

/** A firm makes one call at a time, so two renewals of its rotating token can never race. */
export function createCall(context: ProviderContext, store: TokenStore): Call {
  return (url, init = {}) =>
    inTurn(`calls to the books of ${context.firmId}`, async () => {
      if (context.stopping?.aborted) {
        throw new BooksError('later', 'The sync broke off.', { retryAfterSeconds: 0 });
      }
      // Revoking a token signs in as the app, and not as the firm.
      if (new Headers(init.headers).has('authorization')) return send(context, url, init);

      const first = await sendWith(context, await currentTokens(context, store), url, init);
      if (first.status !== 401) return first;

      const second = await sendWith(context, await renew(context, store), url, init);
      if (second.status === 401) throw accessEnded(context);
      return second;
    });
}

export async function currentTokens(context: ProviderContext, store: TokenStore): Promise<Tokens> {
  const isDue = store.read().renewAt <= context.clock().toISOString();
  return isDue ? renew(context, store) : store.read();
}

/** Saves the new tokens before anything else can fail, since the old ones soon stop working. */
async function renew(context: ProviderContext, store: TokenStore): Promise<Tokens> {
  const tokens = await renewTokens(context, store.read());
  store.save(tokens);
  return tokens;
}

function sendWith(
  context: ProviderContext,
  { accessToken }: Tokens,
  url: URL,
  init: RequestInit,
): Promise<Response> {
  const headers = new Headers(init.headers);
  headers.set('authorization', `Bearer ${accessToken}`);
  return paced(context, () => send(context, url, { ...init, headers }));
}
