import { addSeconds } from 'date-fns/addSeconds';
import { z } from 'zod';

import type { ProviderContext } from './provider-context.ts';
import { send } from './send.ts';
import { appAuthorization } from '../providers/app-authorization.ts';
import { BooksError } from '../providers/books-error.ts';

export const CALLBACK_PATH = '/integrations/accounting/callback';

const RENEW_EARLY_SECONDS = 120;

export interface Tokens {
  accessToken: string;
  refreshToken: string;
  renewAt: string;
}

const tokenReplySchema = z.object({
  access_token: z.string(),
  refresh_token: z.string(),
  expires_in: z.number(),
});

const deadGrantSchema = z.object({ error: z.literal('invalid_grant') });

export function authorizeUrl(context: ProviderContext, state: string): string {
  const { app, scope } = context.provider;
  const query = new URLSearchParams({
    response_type: 'code',
    client_id: app.clientId,
    redirect_uri: callbackUrl(context),
    scope,
    state,
  });
  return `${app.authorizeUrl}?${query.toString()}`;
}

export function redeemCode(context: ProviderContext, code: string): Promise<Tokens> {
  const grant = { grant_type: 'authorization_code', code, redirect_uri: callbackUrl(context) };
  return requestTokens(context, grant);
}

export function renewTokens(context: ProviderContext, { refreshToken }: Tokens): Promise<Tokens> {
  return requestTokens(context, { grant_type: 'refresh_token', refresh_token: refreshToken });
}

export function accessEnded({ booksName }: ProviderContext): BooksError {
  return new BooksError('reconnect', `${booksName} no longer lets Feenote in. Connect it again.`);
}

function callbackUrl({ publicUrl }: ProviderContext): string {
  return new URL(CALLBACK_PATH, publicUrl).href;
}

async function requestTokens(
  context: ProviderContext,
  grant: Record<string, string>,
): Promise<Tokens> {
  const { app } = context.provider;
  const response = await send(context, new URL(app.tokenUrl), {
    method: 'POST',
    headers: { accept: 'application/json', authorization: appAuthorization(app) },
    body: new URLSearchParams(grant),
  });

  const body: unknown = await response.json().catch(() => undefined);
  if (deadGrantSchema.safeParse(body).success) throw accessEnded(context);
  const reply = tokenReplySchema.safeParse(body).data;
  if (!reply) throw appRefused(context);
  return {
    accessToken: reply.access_token,
    refreshToken: reply.refresh_token,
    renewAt: addSeconds(context.clock(), reply.expires_in - RENEW_EARLY_SECONDS).toISOString(),
  };
}

/** The firm's own token may be sound, so this heals once the operator has mended the settings. */
function appRefused({ booksName }: ProviderContext): BooksError {
  return new BooksError(
    'later',
    `${booksName} turned this server away. Its operator should check the client id and secret.`,
  );
}
