import { expenseSchema } from '@feenote/domain/api/entries';

import { ApiError } from '@/services/api/errors';
import { withServerCopy } from '@/services/sync/transitions';
import type { Records } from '@/storage/records';
import type { WaitingReceipt } from '@/storage/waiting-receipt';

import { type ReceiptParts, setWaiting } from './receipt-queue';

/** The answers that trying again would not change. */
const REFUSALS = [400, 403, 404, 409, 413, 422];

class MissingPhotoError extends Error {
  constructor() {
    super('The photo is no longer on this phone. Attach it again.');
  }
}

/** Tries each waiting receipt once. One that fails holds up no other, and fails the round. */
export async function sendReceipts(parts: ReceiptParts, onSent: () => void): Promise<void> {
  const { records } = parts;
  const failures = new Map<WaitingReceipt, unknown>();
  const findNext = (): WaitingReceipt | undefined =>
    records.receipts.all().find((waiting) => isReady(records, waiting) && !failures.has(waiting));

  for (let waiting = findNext(); waiting; waiting = findNext()) {
    try {
      await send(parts, waiting);
      settle(parts, waiting, null);
      onSent();
    } catch (error) {
      if (isRefusal(error)) settle(parts, waiting, { ...waiting, refusal: error.message });
      else failures.set(waiting, error);
    }
  }
  if (failures.size > 0) {
    throw new Error('A receipt was not sent.', { cause: [...failures.values()] });
  }
}

/** A receipt follows its expense, which the server must have first. */
function isReady(records: Records, { expenseId, refusal }: WaitingReceipt): boolean {
  return refusal === null && !records.editable.expense.get(expenseId)?.change;
}

async function send(
  { api, folder, records }: ReceiptParts,
  waiting: WaitingReceipt,
): Promise<void> {
  const { expenseId, photo, replacedUrls } = waiting;
  if (!photo) {
    for (const url of replacedUrls) await api.delete(url);
    return;
  }

  const bytes = await folder.read(photo.fileName);
  if (!bytes) throw new MissingPhotoError();
  const record = await api.upload(photo.url, expenseSchema, { type: 'image/jpeg', bytes });

  const stored = records.editable.expense.get(expenseId);
  const copy = { updatedAt: record.updatedAt, record };
  if (stored) records.editable.expense.write([[expenseId, withServerCopy(stored, copy)]]);
}

/** Leaves alone a newer change, made while this one was on its way. */
function settle(parts: ReceiptParts, sent: WaitingReceipt, next: WaitingReceipt | null): void {
  if (parts.records.receipts.get(sent.expenseId) === sent) setWaiting(parts, sent.expenseId, next);
}

function isRefusal(error: unknown): error is Error {
  if (error instanceof MissingPhotoError) return true;
  return error instanceof ApiError && REFUSALS.includes(error.status);
}
