import type { Tokens } from '@feenote/domain/api/accounts';

import type { Secrets } from '@/device/device';
import { readSecret } from '@/storage/encrypted-storage';

const SESSION_SECRET = 'session';

export interface StoredSession extends Tokens {
  userId: string;
}

export function readSession(secrets: Secrets): Promise<StoredSession | null> {
  return readSecret(secrets, SESSION_SECRET);
}

export function storeSession(secrets: Secrets, session: StoredSession): Promise<void> {
  return secrets.set(SESSION_SECRET, JSON.stringify(session));
}

export function removeSession(secrets: Secrets): Promise<void> {
  return secrets.remove(SESSION_SECRET);
}
