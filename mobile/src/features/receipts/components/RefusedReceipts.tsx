import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useAccount } from '@/services/session/useAccount';

import { ReceiptRefusal } from './ReceiptRefusal';

/** Every receipt that could not go up, including those whose expense is in none of the lists. */
export function RefusedReceipts(): ReactNode {
  const { records } = useAccount();
  const receipts = useStore(records.receipts.store);
  const expenses = useStore(records.editable.expense.store);

  return [...receipts.values()].map((waiting) => {
    const expense = expenses.get(waiting.expenseId)?.server?.record;
    const title = expense?.description || expense?.category;
    return <ReceiptRefusal key={waiting.expenseId} waiting={waiting} expenseTitle={title} />;
  });
}
