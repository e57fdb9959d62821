import { tokensSchema } from '@feenote/domain/api/accounts';
import { noop } from 'es-toolkit/function';

import type { Device } from '@/device/device';
import { type Api, createApi, noContent } from '@/services/api/api';
import { createConnection } from '@/services/api/connection';
import { isAccountErased } from '@/services/api/errors';
import { openTable, type Table } from '@/storage/table';

import type { StoredSession } from './stored-session';
import { wipe } from './wipe';

interface FormerUser {
  userId: string;
  /** Set before their wipe starts, so that a launch can finish one that was cut short. */
  isErased: boolean;
}

const oldTokenOf = (userId: string): string => `old-token.${userId}`;

/** The people who are no longer signed in here, but of whom this phone still holds something. */
export class FormerUsers {
  private readonly users: Table<FormerUser>;
  private readonly api: Api;

  constructor(private readonly device: Device) {
    this.users = openTable(device.openStorage('former-users'), 'formerUser');
    this.api = createApi(createConnection(device.apiUrl).send);
  }

  /** Keeps their last refresh token, by which the server can tell of their erasure. */
  async add({ userId, refreshToken }: StoredSession): Promise<void> {
    if (this.isErased(userId)) return;
    this.users.write([[userId, { userId, isErased: false }]]);
    await this.device.secrets.set(oldTokenOf(userId), refreshToken);
  }

  async remove(userId: string): Promise<void> {
    await this.device.secrets.remove(oldTokenOf(userId));
    this.users.write([[userId, null]]);
  }

  async revokeToken(userId: string): Promise<string | null> {
    const refreshToken = await this.device.secrets.get(oldTokenOf(userId));
    await this.api.post('/auth/logout', noContent, { refreshToken });
    return refreshToken;
  }

  isErased(userId: string): boolean {
    return this.users.get(userId)?.isErased ?? false;
  }

  /** Never rejects: a wipe that fails stays marked, for the next launch. */
  async erase(userId: string): Promise<void> {
    this.users.write([[userId, { userId, isErased: true }]]);
    await wipe(this.device, userId)
      .then(() => this.remove(userId))
      .catch(noop);
  }

  /** Returns whether any wipe was unfinished. */
  async finishWipes(): Promise<boolean> {
    const erased = this.users.all().filter(({ isErased }) => isErased);
    for (const { userId } of erased) await this.erase(userId);
    return erased.length > 0;
  }

  /** Asks the server about each of them, now and at every chance, until the result is called. */
  watchForErasures(onErased: (userId: string) => void): () => void {
    const askAboutAll = (): void => {
      for (const { userId } of this.users.all()) {
        void this.askIfErased(userId).then((isErased) => isErased && onErased(userId));
      }
    };
    const stops = [
      this.device.watchForeground(askAboutAll),
      this.device.watchNetwork((isConnected) => isConnected && askAboutAll()),
    ];
    askAboutAll();
    return () => stops.forEach((stop) => stop());
  }

  /** Revoking comes first, so that asking never opens a session that was left offline. */
  private async askIfErased(userId: string): Promise<boolean> {
    try {
      const refreshToken = await this.revokeToken(userId);
      await this.api.post('/auth/refresh', tokensSchema, { refreshToken });
      return false;
    } catch (error) {
      return isAccountErased(error);
    }
  }
}
