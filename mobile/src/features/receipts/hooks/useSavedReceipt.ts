import { useStore } from 'zustand';

import { useAccount } from '@/services/session/useAccount';
import { withServerCopy } from '@/services/sync/transitions';
import { type LocalRecord, serverRecord } from '@/storage/local-record';
import type { WaitingReceipt } from '@/storage/waiting-receipt';

interface SavedReceipt {
  /** With the newest server copy that the phone has seen. */
  expense: LocalRecord<'expense'>;
  url: string | undefined;
  waiting: WaitingReceipt | undefined;
}

export function useWaitingReceipt(expenseId: string): WaitingReceipt | undefined {
  return useStore(useAccount().records.receipts.store, (rows) => rows.get(expenseId));
}

/** An expense's receipt as this person last left it, which follows an upload as it finishes. */
export function useSavedReceipt(opened: LocalRecord<'expense'>): SavedReceipt {
  const { store } = useAccount().records.editable.expense;
  const storedCopy = useStore(store, (rows) => rows.get(opened.id)?.server);
  const waiting = useWaitingReceipt(opened.id);

  const expense = storedCopy ? withServerCopy(opened, storedCopy) : opened;
  const url = waiting ? waiting.photo?.url : serverRecord(expense)?.receiptUrl;
  return { expense, url: url ?? undefined, waiting };
}
