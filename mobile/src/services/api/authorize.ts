import { type Tokens, tokensSchema } from '@feenote/domain/api/accounts';

import type { Send } from './connection';
import { isAccountErased, isUnauthorized } from './errors';

interface Options {
  tokens: Tokens;
  /** Aborted when the account closes, so that no late reply reaches its store. */
  signal: AbortSignal;
  saveTokens: (tokens: Tokens) => Promise<void>;
  onRefreshRefused: (tokens: Tokens) => void;
  onErased: () => void;
}

/** Sends requests as one person, and renews their tokens silently, one refresh at a time. */
export function authorize(send: Send, options: Options): Send {
  const { signal, saveTokens, onRefreshRefused, onErased } = options;
  let { tokens } = options;
  let refreshing: Promise<void> | null = null;

  const sendWithToken: Send = (request, reply) => {
    const headers = { ...request.headers, Authorization: `Bearer ${tokens.accessToken}` };
    return send({ ...request, headers, signal }, reply);
  };

  async function refresh(): Promise<void> {
    try {
      const data = { refreshToken: tokens.refreshToken };
      const renewed = await send(
        { method: 'POST', url: '/auth/refresh', data, signal },
        tokensSchema,
      );
      // Stored before use, since using the new refresh token ends the stored one.
      await saveTokens(renewed);
      tokens = renewed;
    } catch (error) {
      if (isAccountErased(error)) onErased();
      else if (isUnauthorized(error)) onRefreshRefused(tokens);
      throw error;
    } finally {
      refreshing = null;
    }
  }

  return async (request, reply) => {
    const tokensUsed = tokens;
    try {
      return await sendWithToken(request, reply);
    } catch (error) {
      if (!isUnauthorized(error)) throw error;
      if (tokens === tokensUsed) refreshing ??= refresh();
      await refreshing;
      return sendWithToken(request, reply);
    }
  };
}
