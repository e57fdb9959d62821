import type { QueryClient } from '@tanstack/react-query';
import { throttle } from 'es-toolkit/function';
import type { StoreApi } from 'zustand/vanilla';

import type { Device } from '@/device/device';
import type { Api } from '@/services/api/api';
import { DeviceCopies } from '@/services/calendar/device-copies';
import { keepReminders, type ReminderKeeper } from '@/services/calendar/reminders';
import { newId } from '@/services/ids';
import { createQueryClient, REFRESH_EVERY_MS } from '@/services/queries/query-client';
import { receiptFolderOf } from '@/services/receipts/receipt-queue';
import { openReceipts, type Receipts } from '@/services/receipts/receipts';
import { createEditor, type Editor } from '@/services/sync/editor';
import { createSync, type Sync } from '@/services/sync/sync';
import type { Records } from '@/storage/records';

interface AccountParts {
  userId: string;
  api: Api;
  records: Records;
  isOnline: StoreApi<boolean>;
}

/** Everything that belongs to the signed-in person. Nothing in it is shared with the next one. */
export interface Account extends AccountParts {
  sync: Sync;
  editor: Editor;
  receipts: Receipts;
  reminders: ReminderKeeper;
  deviceCopies: DeviceCopies;
  queries: QueryClient;
  /** Brings the store and the online lists up to date. Never rejects. */
  catchUp: () => Promise<unknown>;
}

/** Starts keeping the account in step with the server, until the signal aborts. */
export function openAccount(device: Device, parts: AccountParts, signal: AbortSignal): Account {
  const account = createAccount(device, parts, signal);
  const { sync, receipts, reminders, deviceCopies, queries } = account;
  const stops = [
    sync.stop,
    receipts.uploads.stop,
    reminders.stop,
    parts.records.editable.event.store.subscribe(() => deviceCopies.followEdits()),
    ...watchForChances(device, account),
    () => queries.clear(),
  ];
  signal.addEventListener('abort', () => stops.forEach((stop) => stop()));
  sync.soon();
  return account;
}

function createAccount(device: Device, parts: AccountParts, signal: AbortSignal): Account {
  const queries = createQueryClient();
  const syncParts = { ...parts, newId: () => newId(device) };
  const folder = device.openFolder(receiptFolderOf(parts.userId));
  const sync = createSync({ ...syncParts, isOnline: parts.isOnline.getState, onRound });
  const receipts = openReceipts({ ...syncParts, folder }, () => void catchUp());
  const editor = createEditor(syncParts, sync, ({ kind, id }) => {
    if (kind === 'expense') receipts.discard(id);
  });
  const reminders = keepReminders(device, parts.records, parts.userId);
  const deviceCopies = new DeviceCopies(device.calendar, parts.records);

  function onRound(hasChanged: boolean): void {
    // Signing out empties the store, which must not pass for its events being deleted.
    if (signal.aborted) return;
    if (hasChanged) void queries.invalidateQueries();
    if (receipts.uploads.status() === 'idle') receipts.uploads.soon();
    reminders.topUp();
    deviceCopies.followDeletes();
    deviceCopies.followEdits();
  }

  function catchUp(): Promise<unknown> {
    return Promise.allSettled([sync.now(), queries.invalidateQueries()]);
  }

  return { ...parts, sync, editor, receipts, reminders, deviceCopies, queries, catchUp };
}

function watchForChances(device: Device, account: Account): (() => void)[] {
  const { isOnline, sync, receipts, queries, catchUp } = account;
  // Unthrottled, a read that keeps failing and a sync that works would set each other off forever.
  const readAgain = throttle(() => void queries.invalidateQueries(), REFRESH_EVERY_MS);

  function onNetwork(isConnected: boolean): void {
    if (!isConnected) return isOnline.setState(false);
    // A new connection ends the throttle's pause.
    readAgain.cancel();
    sync.soon();
    receipts.uploads.soon();
  }

  // Going offline starts the sync's retries, which are what notices the server's return. A running
  // round starts no other, or a signal that carries pulls but not pushes would defeat the back-off.
  function onReachability(isBack: boolean): void {
    if (isBack) readAgain();
    if (sync.status() !== 'running') sync.soon();
  }

  return [
    device.watchForeground(() => void catchUp()),
    device.watchNetwork(onNetwork),
    isOnline.subscribe(onReachability),
    readAgain.cancel,
  ];
}
