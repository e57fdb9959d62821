import type { Change, ChangeResult } from '@feenote/domain/api/sync';

import type { SavedVersion } from '@/storage/local-record';
import type { Records } from '@/storage/records';
import { rememberVersions } from '@/storage/saved-versions';

import type { SyncParts } from './sync-parts';

// What the phone notes from a push's answers, for the sake of a restore.

type Answer = Change & { result: ChangeResult };

const RECEIPT_LOST = 'The photo was lost when the server was restored. Attach it again.';

/** The records alone would not do: they keep no delete, and no correction to a colleague's entry. */
export function rememberSaved(records: Records, answers: Answer[]): void {
  const saved = answers.filter(({ result }) => result.outcome === 'saved');
  rememberVersions(
    records,
    saved.flatMap((answer) => versionIn(records, answer) ?? []),
  );
}

/** The phone keeps no photo once it is uploaded, so it can only ask for a lost one. */
export function flagLostReceipts({ records, newId }: SyncParts, answers: Answer[]): void {
  for (const answer of answers) {
    const url = lostReceiptIn(answer);
    if (!url || records.receipts.get(answer.id)) continue;
    const photo = { url, fileName: `${newId()}.jpg` };
    const waiting = { expenseId: answer.id, photo, replacedUrls: [], refusal: RECEIPT_LOST };
    records.receipts.write([[answer.id, waiting]]);
  }
}

function versionIn(records: Records, answer: Answer): SavedVersion | null {
  const { kind, id } = answer;
  const { record, updatedAt } = answer.result;
  if (record) return { kind, id, ownerId: record.userId, updatedAt: record.updatedAt, record };

  const lastSeen = records.editable[kind].get(id)?.server?.record;
  const ownerId = answer.ownerId ?? lastSeen?.userId ?? records.me.get()?.id;
  const isDelete = answer.record === null && updatedAt !== null;
  return isDelete && ownerId ? { kind, id, ownerId, updatedAt, record: null } : null;
}

function lostReceiptIn({ lostEpoch, record: sent, result }: Answer): string | null {
  const url = lostEpoch && sent?.receiptUrl;
  if (typeof url !== 'string') return null;
  const { outcome, record } = result;
  const isDeleted = outcome === 'saved' && !record;
  const isStillThere = record && 'receiptUrl' in record && record.receiptUrl === url;
  return isDeleted || isStillThere ? null : url;
}
