import type { Invoice } from '@feenote/domain/api/invoices';
import { partition } from 'es-toolkit/array';
import type { ReactNode } from 'react';

import { LineChecklist } from './LineChecklist';

/** The lines without a code, and then the others, whose codes can still be corrected. */
export function Lines({ invoice, missing }: { invoice: Invoice; missing: string[] }): ReactNode {
  const { id, lines } = invoice;
  const missingIds = new Set(missing);
  const [expenses, fees] = partition(lines, (line) => line.kind === 'expense');
  const [uncodedFees, codedFees] = partition(fees, (line) => missingIds.has(line.id));
  const [uncodedExpenses, codedExpenses] = partition(expenses, (line) => missingIds.has(line.id));
  return (
    <>
      <LineChecklist title="No task code" invoiceId={id} lines={uncodedFees} lacksCode />
      <LineChecklist title="No expense code" invoiceId={id} lines={uncodedExpenses} lacksCode />
      <LineChecklist title="Coded fees" invoiceId={id} lines={codedFees} />
      <LineChecklist title="Coded expenses" invoiceId={id} lines={codedExpenses} />
    </>
  );
}
