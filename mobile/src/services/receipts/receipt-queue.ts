import type { Folder } from '@/device/device';
import type { SyncParts } from '@/services/sync/sync-parts';
import type { WaitingReceipt } from '@/storage/waiting-receipt';

export interface ReceiptParts extends SyncParts {
  /** Holds the photos that are waiting, and nothing else. */
  folder: Folder;
}

export function receiptFolderOf(userId: string): string {
  return `receipts.${userId}`;
}

/** Sets what waits for an expense, and erases the photo that waited before. */
export function setWaiting(
  parts: ReceiptParts,
  expenseId: string,
  waiting: WaitingReceipt | null,
): void {
  parts.records.receipts.write([[expenseId, waiting]]);
  eraseUnusedPhotos(parts);
}

export function eraseUnusedPhotos({ records, folder }: ReceiptParts): void {
  const used = new Set(records.receipts.all().map(({ photo }) => photo?.fileName));
  for (const fileName of folder.list()) {
    if (!used.has(fileName)) folder.remove(fileName);
  }
}
