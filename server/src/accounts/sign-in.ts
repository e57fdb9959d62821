import type { Credentials, SignedIn } from '@feenote/domain/api/accounts';

import type { Parts } from '../context.ts';
import { verifyCredentials } from './passwords.ts';
import { startSession } from './sessions.ts';
import { Refusal } from '../http/refusal.ts';

export async function signIn(parts: Parts, credentials: Credentials): Promise<SignedIn> {
  const user = await verifyCredentials(parts, credentials);
  if (!user) throw new Refusal(401, 'wrong_credentials', 'The e-mail or password is not right.');
  return { ...startSession(parts, user.id), user };
}
