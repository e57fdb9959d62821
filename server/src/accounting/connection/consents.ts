import { BOOKS_NAMES, type BooksProviderId } from '@feenote/domain/api/accounting';
import { addMinutes } from 'date-fns/addMinutes';

import { authorizeUrl } from './oauth.ts';
import { withProvider } from './provider-context.ts';
import { findUser } from '../../accounts/queries.ts';
import { fingerprint, newToken } from '../../accounts/secrets.ts';
import type { Parts, UserContext } from '../../context.ts';
import { brokenRule, malformed } from '../../http/refusal.ts';

const MINUTES_TO_CONSENT = 30;

interface Consent {
  firmId: string;
  userId: string;
  provider: BooksProviderId;
}

/** Returns the provider's consent page, with a state that is this admin's and works once. */
export function beginConsent(context: UserContext, provider: BooksProviderId): string {
  const { database, clock, firmId, user } = context;
  if (!context.books[provider]) {
    throw brokenRule('provider', `This server is not set up for ${BOOKS_NAMES[provider]}.`);
  }
  const state = newToken();
  const expiresAt = addMinutes(clock(), MINUTES_TO_CONSENT).toISOString();
  database.run('DELETE FROM books_consents WHERE expiresAt <= :now', {
    now: clock().toISOString(),
  });
  database.run(
    `INSERT INTO books_consents (stateHash, firmId, userId, provider, expiresAt)
     VALUES (:stateHash, :firmId, :userId, :provider, :expiresAt)`,
    { stateHash: fingerprint(state), firmId, userId: user.id, provider, expiresAt },
  );
  return authorizeUrl(withProvider(context, provider), state);
}

/** The browser comes back with no token, so the state says whose consent this is. */
export function spendConsent(
  parts: Parts,
  state: string,
): { context: UserContext; provider: BooksProviderId } {
  const consent = parts.database.get<Consent>(
    `DELETE FROM books_consents WHERE stateHash = :stateHash AND expiresAt > :now
     RETURNING firmId, userId, provider`,
    { stateHash: fingerprint(state), now: parts.clock().toISOString() },
  );
  const user = consent && findUser({ ...parts, firmId: consent.firmId }, consent.userId);
  if (!consent || !user?.active || user.role !== 'admin') {
    throw malformed('This link has expired or was used already. Connect again from Feenote.');
  }
  return { context: { ...parts, firmId: consent.firmId, user }, provider: consent.provider };
}
