import type { Device } from '@/device/device';
import { receiptFolderOf } from '@/services/receipts/receipt-queue';
import { eraseEncryptedStorage } from '@/storage/encrypted-storage';

import { readSession, removeSession } from './stored-session';

/** Removes all that the phone holds of one person. Each step is safe to repeat. */
export async function wipe(device: Device, userId: string): Promise<void> {
  device.eraseFolder(receiptFolderOf(userId));
  await eraseEncryptedStorage(device, userId);

  const signedInId = (await readSession(device.secrets))?.userId;
  if (signedInId === userId) await vacate(device);
}

/**
 * Clears what the signed-in person has outside their own store, however their session ends.
 * Whatever the app hands to the system, such as a reminder, is taken back here.
 */
export async function vacate(device: Device): Promise<void> {
  await device.reminders.clear();
  await device.clearCaches();
  // Last, because it tells a repeated wipe whose the rest was.
  await removeSession(device.secrets);
}
