import { createStore, type StoreApi } from 'zustand/vanilla';

import { ApiError } from '@/services/api/errors';

import { pull } from './pull';
import { push } from './push';
import { isEpochChange, recoverFromRestore } from './recover';
import { createRounds, type Rounds } from './rounds';
import type { SyncParts } from './sync-parts';

interface Options extends SyncParts {
  isOnline: () => boolean;
  /** Called after each round that got through, with whether it sent or received anything. */
  onRound: (hasChanged: boolean) => void;
}

export interface Sync extends Rounds {
  /** Why the server turned the whole of the last round away, such as a full disk. */
  holdup: StoreApi<string | null>;
}

/** Each round pushes this phone's changes, and pulls the server's. */
export function createSync(options: Options): Sync {
  const holdup = createStore<string | null>(() => null);
  const rounds = createRounds(async () => {
    try {
      options.onRound(await runRound(options));
      holdup.setState(null);
    } catch (error) {
      holdup.setState(error instanceof ApiError ? error.message : null);
      throw error;
    }
  });
  return { ...rounds, holdup };
}

async function runRound(options: Options): Promise<boolean> {
  try {
    return await exchangeChanges(options);
  } catch (error) {
    if (!isEpochChange(error)) throw error;
    await recoverFromRestore(options);
    await exchangeChanges(options);
    return true;
  }
}

async function exchangeChanges(options: Options): Promise<boolean> {
  // Offline, a pull goes first. If it fails, no change counts as sent, so each can still be
  // replaced by a later edit.
  const steps = options.isOnline() ? [push, pull] : [pull, push, pull];
  let hasChanged = false;
  for (const step of steps) {
    if (await step(options)) hasChanged = true;
  }
  return hasChanged;
}
