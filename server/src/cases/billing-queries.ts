import type { Case, CaseBasics, UnbilledTotals } from '@feenote/domain/api/cases';

import type { FirmContext } from '../context.ts';
import { listCaseRates } from './rate-queries.ts';
import { HOLDS_FLAT_FEE, IS_UNPAID } from '../invoices/conditions.ts';

const IS_UNBILLED = 'caseId = cases.id AND invoiceId IS NULL AND billable = 1';

const OWES_FLAT_FEE = `billingType = 'flat'
  AND NOT EXISTS (SELECT 1 FROM invoices WHERE caseId = cases.id AND ${HOLDS_FLAT_FEE})`;

/** A condition on a row of `cases`. Time on a flat-fee case is no reason to invoice it. */
export const HAS_UNBILLED_WORK = `(
  (${OWES_FLAT_FEE})
  OR (billingType = 'hourly' AND EXISTS (SELECT 1 FROM time_entries WHERE ${IS_UNBILLED}))
  OR EXISTS (SELECT 1 FROM expenses WHERE ${IS_UNBILLED}))`;

/** Adds what only an admin may see: fees, rates, the balance and the unbilled work. */
export function withBilling(context: FirmContext, basics: CaseBasics): Case {
  const terms = context.database.one<
    Pick<Case, 'clientMatterId' | 'hourlyRate' | 'flatFee' | 'createdAt' | 'balance'>
  >(
    `SELECT clientMatterId, hourlyRate, flatFee, createdAt,
       (SELECT total(total - paid) FROM invoices WHERE caseId = cases.id AND ${IS_UNPAID}) AS balance
     FROM cases WHERE firmId = :firmId AND id = :id`,
    { firmId: context.firmId, id: basics.id },
  );
  return {
    ...basics,
    ...terms,
    rates: listCaseRates(context, basics.id),
    unbilled: getUnbilledTotals(context, basics.id),
  };
}

function getUnbilledTotals({ database, firmId }: FirmContext, id: string): UnbilledTotals {
  const totals = database.one<Omit<UnbilledTotals, 'total'>>(
    `SELECT
       (SELECT count(*) FROM time_entries WHERE ${IS_UNBILLED}) AS timeEntryCount,
       (SELECT total(minutes) FROM time_entries WHERE ${IS_UNBILLED}) AS minutes,
       (SELECT total(amount) FROM time_entries WHERE ${IS_UNBILLED} AND billingType = 'hourly')
         AS timeAmount,
       (SELECT count(*) FROM expenses WHERE ${IS_UNBILLED}) AS expenseCount,
       (SELECT total(amount) FROM expenses WHERE ${IS_UNBILLED}) AS expenseAmount,
       iif(${OWES_FLAT_FEE}, flatFee, NULL) AS flatFee
     FROM cases WHERE firmId = :firmId AND id = :id`,
    { firmId, id },
  );
  return { ...totals, total: totals.timeAmount + totals.expenseAmount + (totals.flatFee ?? 0) };
}
