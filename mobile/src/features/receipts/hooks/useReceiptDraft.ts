import { receiptUrl } from '@feenote/domain/api/receipts';
import { useState } from 'react';

import type { PhotoSource } from '@/device/device';
import { useDevice } from '@/device/useDevice';
import { newId } from '@/services/ids';
import type { NewPhoto } from '@/services/receipts/receipts';
import { useAccount } from '@/services/session/useAccount';
import type { LocalRecord } from '@/storage/local-record';

import { useSavedReceipt } from './useSavedReceipt';

/** What an open form has done to its expense's receipt. Nothing is stored until `save`. */
export interface ReceiptDraft {
  /** Undefined while the receipt is untouched, and null once it is removed. */
  photo: NewPhoto | null | undefined;
  /** Why the last try brought no photo. */
  problem: 'denied' | 'failed' | null;
  /** True until a chosen photo is compressed, so that Save cannot leave it behind. */
  isPicking: boolean;
  pick: (source: PhotoSource) => Promise<void>;
  remove: () => void;
  save: () => void;
}

export function useReceiptDraft(opened: LocalRecord<'expense'>, onEdit: () => void): ReceiptDraft {
  const device = useDevice();
  const { receipts } = useAccount();
  const { expense } = useSavedReceipt(opened);
  const [photo, setPhoto] = useState<ReceiptDraft['photo']>();
  const [problem, setProblem] = useState<ReceiptDraft['problem']>(null);
  const [isPicking, setIsPicking] = useState(false);

  function edit(next: NewPhoto | null): void {
    setPhoto(next);
    onEdit();
  }

  async function pick(source: PhotoSource): Promise<void> {
    setProblem(null);
    setIsPicking(true);
    const picked = await device.pickPhoto(source).catch(() => 'failed' as const);
    setIsPicking(false);
    if (picked === 'canceled') return;
    if (typeof picked === 'string') setProblem(picked);
    else edit({ url: receiptUrl(opened.id, newId(device)), bytes: picked });
  }

  function save(): void {
    if (photo !== undefined) receipts.save(expense, photo);
  }

  return { photo, problem, isPicking, pick, remove: () => edit(null), save };
}
