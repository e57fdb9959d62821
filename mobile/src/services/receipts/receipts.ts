import { receiptUrlSchema } from '@feenote/domain/api/receipts';
import { compact, uniq } from 'es-toolkit/array';

import type { Bytes } from '@/device/device';
import { createRounds, type Rounds } from '@/services/sync/rounds';
import { type LocalRecord, serverRecord } from '@/storage/local-record';

import { eraseUnusedPhotos, type ReceiptParts, setWaiting } from './receipt-queue';
import { sendReceipts } from './send-receipts';

/** A JPEG, and the address that it is to have on the server. */
export interface NewPhoto {
  url: string;
  bytes: Bytes;
}

/** What a person does to receipts. A change is stored at once, and never waits for the network. */
export interface Receipts {
  /** A null photo removes the expense's receipt. */
  save: (expense: LocalRecord<'expense'>, photo: NewPhoto | null) => void;
  /** Sends a refused change again. */
  retry: (expenseId: string) => void;
  /** Drops the waiting change, which leaves whatever the server has. */
  discard: (expenseId: string) => void;
  /** From the phone while it waits, and afterwards from the server. */
  read: (url: string) => Promise<Bytes>;
  /** Apart from the sync's rounds, so that a slow photo holds up no other change. */
  uploads: Rounds;
}

export function openReceipts(parts: ReceiptParts, onSent: () => void): Receipts {
  // The app may have been killed between a file and its record.
  eraseUnusedPhotos(parts);
  const uploads = createRounds(() => sendReceipts(parts, onSent));
  return {
    save(expense, photo) {
      storeChange(parts, expense, photo);
      uploads.soon();
    },
    retry(expenseId) {
      const waiting = parts.records.receipts.get(expenseId);
      if (waiting) setWaiting(parts, expenseId, { ...waiting, refusal: null });
      uploads.soon();
    },
    discard: (expenseId) => setWaiting(parts, expenseId, null),
    read: (url) => readPhoto(parts, url),
    uploads,
  };
}

function storeChange(
  parts: ReceiptParts,
  expense: LocalRecord<'expense'>,
  photo: NewPhoto | null,
): void {
  const earlier = parts.records.receipts.get(expense.id);
  const seenUrls = [serverRecord(expense)?.receiptUrl, earlier?.photo?.url];
  const replacedUrls = uniq(compact(seenUrls.concat(earlier?.replacedUrls)));
  if (!photo && replacedUrls.length === 0) return;

  const fileName = `${parts.newId()}.jpg`;
  if (photo) parts.folder.write(fileName, photo.bytes);
  setWaiting(parts, expense.id, {
    expenseId: expense.id,
    photo: photo && { url: photo.url, fileName },
    replacedUrls,
    refusal: null,
  });
}

async function readPhoto({ api, folder, records }: ReceiptParts, url: string): Promise<Bytes> {
  const photo = records.receipts.all().find((waiting) => waiting.photo?.url === url)?.photo;
  const stored = photo && (await folder.read(photo.fileName));
  // The address can come from a link, and the request carries this person's token.
  return stored ?? (await api.download('GET', receiptUrlSchema.parse(url))).bytes;
}
