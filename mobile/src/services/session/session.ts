import { type Credentials, signedInSchema, type Tokens } from '@feenote/domain/api/accounts';
import { firmBasicsSchema } from '@feenote/domain/api/firm';
import { noop } from 'es-toolkit/function';
import { createStore } from 'zustand/vanilla';

import type { Device } from '@/device/device';
import { createApi, noContent } from '@/services/api/api';
import { authorize } from '@/services/api/authorize';
import { type Connection, createConnection } from '@/services/api/connection';
import { mayClockBeAhead } from '@/services/sync/phone-clock';
import { openEncryptedStorage, readSecret } from '@/storage/encrypted-storage';
import { forgetAllButUnsent, forgetOldRecords } from '@/storage/forget-records';
import { listUnsent, openRecords, type Records } from '@/storage/records';

import { type Account, openAccount } from './account';

const SESSION_SECRET = 'session';

interface StoredSession extends Tokens {
  userId: string;
}

/** A session that the server ended, for Sign in to explain. */
export interface EndedSession {
  email: string;
  unsentCount: number;
}

export type SessionState =
  | { status: 'opening' }
  | { status: 'unreadable' }
  | { status: 'signedOut'; ended?: EndedSession }
  | { status: 'signedIn'; account: Account };

/** Who is signed in on this phone. */
export class Session {
  readonly state = createStore<SessionState>(() => ({ status: 'opening' }));
  private readonly connection: Connection;
  private accountLifetime = new AbortController();

  constructor(private readonly device: Device) {
    this.connection = createConnection(device.apiUrl);
  }

  /** Opens the stored session, which needs no network. */
  async restore(): Promise<void> {
    try {
      const stored = await readSecret<StoredSession>(this.device.secrets, SESSION_SECRET);
      const records = stored && (await this.openRecordsOf(stored.userId));
      // After a reinstall, iOS still has the tokens but not the store.
      if (stored && records?.me.get() && records.firm.get()) this.enter(stored, records);
      else this.state.setState({ status: 'signedOut' }, true);
    } catch {
      this.state.setState({ status: 'unreadable' }, true);
    }
  }

  async signIn(credentials: Credentials): Promise<void> {
    const { send } = this.connection;
    const { user, ...tokens } = await createApi(send).post(
      '/auth/login',
      signedInSchema,
      credentials,
    );
    const headers = { Authorization: `Bearer ${tokens.accessToken}` };
    const firm = await send({ url: '/firm', headers }, firmBasicsSchema);

    const records = await this.openRecordsOf(user.id);
    records.me.set(user);
    records.firm.set(firm);
    const stored = { ...tokens, userId: user.id };
    await this.store(stored);
    this.enter(stored, records);
  }

  async signOut({ records }: Account): Promise<void> {
    const stored = await readSecret<StoredSession>(this.device.secrets, SESSION_SECRET);
    await this.leave(records);
    // Offline this fails, and the token, which no phone holds any more, expires by itself.
    const logout = { refreshToken: stored?.refreshToken };
    createApi(this.connection.send).post('/auth/logout', noContent, logout).catch(noop);
  }

  /** Stops the open account's requests and timers. What is stored stays. */
  close(): void {
    this.accountLifetime.abort();
  }

  private enter({ userId, ...tokens }: StoredSession, records: Records): void {
    this.close();
    this.accountLifetime = new AbortController();
    const { signal } = this.accountLifetime;
    const send = authorize(this.connection.send, {
      tokens,
      signal,
      saveTokens: (renewed) => this.store({ ...renewed, userId }),
      onRefreshRefused: () => void this.leave(records, describeEnd(records)),
    });

    // No pull brings a forgotten record back, so a wrong clock must not make any look old.
    if (!mayClockBeAhead(records)) forgetOldRecords(records);
    const parts = { api: createApi(send), records, isOnline: this.connection.isOnline };
    const account = openAccount(this.device, parts, signal);
    this.state.setState({ status: 'signedIn', account }, true);
  }

  private async leave(records: Records, ended?: EndedSession): Promise<void> {
    this.close();
    this.state.setState({ status: 'signedOut', ended }, true);
    forgetAllButUnsent(records);
    await this.device.secrets.remove(SESSION_SECRET);
  }

  private async openRecordsOf(userId: string): Promise<Records> {
    return openRecords(await openEncryptedStorage(this.device, userId));
  }

  private store(session: StoredSession): Promise<void> {
    return this.device.secrets.set(SESSION_SECRET, JSON.stringify(session));
  }
}

function describeEnd(records: Records): EndedSession {
  return { email: records.me.get()?.email ?? '', unsentCount: listUnsent(records).length };
}
