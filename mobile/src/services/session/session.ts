import { type Credentials, signedInSchema } from '@feenote/domain/api/accounts';
import { firmBasicsSchema } from '@feenote/domain/api/firm';
import { noop } from 'es-toolkit/function';
import { createStore } from 'zustand/vanilla';

import type { Device } from '@/device/device';
import { createApi } from '@/services/api/api';
import { authorize } from '@/services/api/authorize';
import { type Connection, createConnection } from '@/services/api/connection';
import { mayClockBeAhead } from '@/services/sync/phone-clock';
import { openEncryptedStorage } from '@/storage/encrypted-storage';
import { forgetAllButUnsent, forgetOldRecords } from '@/storage/forget-records';
import { openRecords, type Records } from '@/storage/records';

import { type Account, openAccount } from './account';
import { FormerUsers } from './former-users';
import { describeEnd, type EndedSession, ERASED, type SessionState } from './session-state';
import { readSession, type StoredSession, storeSession } from './stored-session';
import { vacate } from './wipe';

/** Who is signed in on this phone. */
export class Session {
  readonly state = createStore<SessionState>(() => ({ status: 'opening' }));
  private readonly connection: Connection;
  private readonly formerUsers: FormerUsers;
  private accountLifetime = new AbortController();
  private stopWatching = noop;
  /** Whoever is signed in, or else was last since the launch. */
  private latestUserId?: string;

  constructor(private readonly device: Device) {
    this.connection = createConnection(device.apiUrl);
    this.formerUsers = new FormerUsers(device);
  }

  /** Opens the stored session, which needs no network. */
  async restore(): Promise<void> {
    try {
      await this.openStored();
      this.stopWatching = this.formerUsers.watchForErasures((id) => void this.endErased(id));
    } catch {
      this.state.setState({ status: 'unreadable' }, true);
    }
  }

  async signIn(credentials: Credentials): Promise<void> {
    const { send } = this.connection;
    const api = createApi(send);
    const { user, ...tokens } = await api.post('/auth/login', signedInSchema, credentials);
    const headers = { Authorization: `Bearer ${tokens.accessToken}` };
    const firm = await send({ url: '/firm', headers }, firmBasicsSchema);

    const records = await this.openRecordsOf(user.id);
    records.me.set(user);
    records.firm.set(firm);
    const stored = { ...tokens, userId: user.id };
    await storeSession(this.device.secrets, stored);
    await this.formerUsers.remove(user.id);
    this.enter(stored, records);
  }

  async signOut({ userId, records }: Account): Promise<void> {
    const stored = await readSession(this.device.secrets);
    this.showSignIn();
    forgetAllButUnsent(records);
    await this.leave(stored);
    // Offline this fails, and is made up for when the phone next asks about erasures.
    this.formerUsers.revokeToken(userId).catch(noop);
  }

  /** Wipes a person whom the server has erased, and disturbs nobody who came after them. */
  async endErased(userId: string): Promise<void> {
    if (!this.latestUserId || this.latestUserId === userId) this.showSignIn(ERASED);
    await this.formerUsers.erase(userId);
  }

  /** Stops all requests and timers. What is stored stays. */
  close(): void {
    this.accountLifetime.abort();
    this.stopWatching();
  }

  private async openStored(): Promise<void> {
    const wasWiping = await this.formerUsers.finishWipes();
    const stored = await readSession(this.device.secrets);
    if (!stored || this.formerUsers.isErased(stored.userId)) {
      return this.showSignIn(wasWiping ? ERASED : undefined);
    }
    const records = await this.openRecordsOf(stored.userId);
    // After a reinstall, iOS still has the tokens but not the store.
    if (records.me.get() && records.firm.get()) return this.enter(stored, records);
    await this.leave(stored);
    this.showSignIn();
  }

  private enter({ userId, ...tokens }: StoredSession, records: Records): void {
    this.accountLifetime.abort();
    this.accountLifetime = new AbortController();
    this.latestUserId = userId;
    const { signal } = this.accountLifetime;
    const send = authorize(this.connection.send, {
      tokens,
      signal,
      saveTokens: (renewed) => storeSession(this.device.secrets, { ...renewed, userId }),
      onRefreshRefused: (refused) => void this.endRefused({ ...refused, userId }, records),
      onErased: () => void this.endErased(userId),
    });

    // No pull brings a forgotten record back, so a wrong clock must not make any look old.
    if (!mayClockBeAhead(records)) forgetOldRecords(records);
    const parts = { userId, api: createApi(send), records, isOnline: this.connection.isOnline };
    const account = openAccount(this.device, parts, signal);
    this.state.setState({ status: 'signedIn', account }, true);
  }

  private async endRefused(stored: StoredSession, records: Records): Promise<void> {
    this.showSignIn(describeEnd(records));
    forgetAllButUnsent(records, { wasEndedByServer: true });
    await this.leave(stored);
  }

  private showSignIn(ended?: EndedSession): void {
    this.accountLifetime.abort();
    this.state.setState({ status: 'signedOut', ended }, true);
  }

  private async leave(stored: StoredSession | null): Promise<void> {
    if (stored) await this.formerUsers.add(stored);
    await vacate(this.device);
  }

  private async openRecordsOf(userId: string): Promise<Records> {
    return openRecords(await openEncryptedStorage(this.device, userId));
  }
}
