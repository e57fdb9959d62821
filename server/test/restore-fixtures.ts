import { rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { changeOf } from '@feenote/dev/testing/builders';
import { signIn } from '@feenote/dev/testing/people';
import { makeRestorable } from '@feenote/dev/testing/restorable-server';

import { test as stripeTest } from './stripe-fixtures.ts';
import { restartServer } from './test-server.ts';

export const test = stripeTest
  .extend('server', restorableServer)
  // Restores the backup, and returns the admin, signed in again.
  .extend('restore', ({ server, admin }) => async (backup, whileStopped) => {
    await server.restore(backup, whileStopped);
    return signInAgain(server, admin);
  });

export async function restorableServer({ task: _task }, { onCleanup }) {
  const server = await makeRestorable(await restartServer());
  onCleanup(server.eraseFolders);
  return server;
}

export function signInAgain(server, { email, password }) {
  return signIn(server.url, { email, password });
}

export function recoveryOf(entry, lostEpoch = 'first') {
  return { ...changeOf(entry, {}), lostEpoch, ownerId: entry.userId };
}

export function loseDisk(server) {
  return () => rmSync(server.folders.data, { recursive: true });
}

export function damageDatabase(server) {
  return () => writeFileSync(path.join(server.folders.data, 'feenote.sqlite'), 'Noise');
}
