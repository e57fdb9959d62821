import { localDay } from '@feenote/domain/days';

import { sum } from './money.ts';
import { recordPayment } from './payments.ts';
import type { Invoice, Ledger, Rows } from './state.ts';
import { change, insert, rowsOf } from './tables.ts';

type CreditMemo = Rows['CreditMemo'];

export function addCreditMemo(
  ledger: Ledger,
  fields: Pick<CreditMemo, 'CustomerRef' | 'TotalAmt' | 'DocNumber'>,
): CreditMemo {
  const TxnDate = localDay(ledger.now());
  return insert(ledger, 'CreditMemo', { ...fields, TxnDate, RemainingCredit: fields.TotalAmt });
}

/** A credit is applied by a payment of nothing that links the two. */
export function applyCredit(ledger: Ledger, memo: CreditMemo, invoice: Invoice): void {
  const Amount = Math.min(memo.RemainingCredit, invoice.Balance);
  if (Amount === 0) return;
  change(ledger, memo, { RemainingCredit: sum([memo.RemainingCredit, -Amount]) });
  recordPayment(ledger, {
    CustomerRef: invoice.CustomerRef,
    TxnDate: localDay(ledger.now()),
    TotalAmt: 0,
    Line: [
      { Amount, LinkedTxn: [{ TxnId: invoice.Id, TxnType: 'Invoice' }] },
      { Amount, LinkedTxn: [{ TxnId: memo.Id, TxnType: 'CreditMemo' }] },
    ],
  });
}

export function applyOldCredits(ledger: Ledger, invoice: Invoice): void {
  for (const memo of rowsOf(ledger, 'CreditMemo')) {
    if (memo.CustomerRef.value === invoice.CustomerRef.value) applyCredit(ledger, memo, invoice);
  }
}
