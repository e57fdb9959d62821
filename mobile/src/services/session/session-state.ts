import { listUnsent, type Records } from '@/storage/records';

import type { Account } from './account';

/** A session that the server ended, for Sign in to explain. */
export interface EndedSession {
  email: string;
  unsentCount: number;
  wasErased?: boolean;
}

export type SessionState =
  | { status: 'opening' }
  | { status: 'unreadable' }
  | { status: 'signedOut'; ended?: EndedSession }
  | { status: 'signedIn'; account: Account };

export const ERASED: EndedSession = { email: '', unsentCount: 0, wasErased: true };

export function describeEnd(records: Records): EndedSession {
  return { email: records.me.get()?.email ?? '', unsentCount: listUnsent(records).length };
}
