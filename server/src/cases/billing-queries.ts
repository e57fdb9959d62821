import type { Case, CaseBasics, UnbilledTotals } from '@feenote/domain/api/cases';

import type { FirmContext } from '../context.ts';
import { HOLDS_FLAT_FEE, IS_UNPAID } from '../invoices/conditions.ts';

const IS_UNBILLED = 'caseId = cases.id AND invoiceId IS NULL AND billable = 1';

const OWES_FLAT_FEE = `billingType = 'flat'
  AND NOT EXISTS (SELECT 1 FROM invoices WHERE caseId = cases.id AND ${HOLDS_FLAT_FEE})`;

/** A condition on a row of `cases`. Time on a flat-fee case is no reason to invoice it. */
export const HAS_UNBILLED_WORK = `(
  (${OWES_FLAT_FEE})
  OR (billingType = 'hourly' AND EXISTS (SELECT 1 FROM time_entries WHERE ${IS_UNBILLED}))
  OR EXISTS (SELECT 1 FROM expenses WHERE ${IS_UNBILLED}))`;

type BillingRow = Omit<UnbilledTotals, 'total'> &
  Pick<Case, 'clientMatterId' | 'hourlyRate' | 'createdAt' | 'balance'> & {
    agreedFee: Case['flatFee'];
    /** JSON. */
    rates: string;
  };

// One query, since a list runs it for each of its cases.
const SELECT_BILLING = `
  SELECT clientMatterId, hourlyRate, flatFee AS agreedFee, createdAt,
    (SELECT json_group_array(json_object('userId', userId, 'rate', rate))
     FROM case_rates WHERE caseId = cases.id) AS rates,
    (SELECT total(total - paid) FROM invoices WHERE caseId = cases.id AND ${IS_UNPAID}) AS balance,
    (SELECT count(*) FROM expenses WHERE ${IS_UNBILLED}) AS expenseCount,
    (SELECT total(amount) FROM expenses WHERE ${IS_UNBILLED}) AS expenseAmount,
    iif(${OWES_FLAT_FEE}, flatFee, NULL) AS flatFee,
    count(minutes) AS timeEntryCount,
    total(minutes) AS minutes,
    iif(billingType = 'hourly', total(amount), 0) AS timeAmount
  FROM cases LEFT JOIN time_entries ON ${IS_UNBILLED}
  WHERE cases.firmId = :firmId AND cases.id = :id`;

/** Adds what only an admin may see: fees, rates, the balance and the unbilled work. */
export function withBilling({ database, firmId }: FirmContext, basics: CaseBasics): Case {
  const row = database.one<BillingRow>(SELECT_BILLING, { firmId, id: basics.id });
  const { clientMatterId, hourlyRate, agreedFee, createdAt, rates, balance, ...work } = row;
  const total = work.timeAmount + work.expenseAmount + (work.flatFee ?? 0);
  return {
    clientMatterId,
    hourlyRate,
    flatFee: agreedFee,
    createdAt,
    rates: JSON.parse(rates) as Case['rates'],
    balance,
    unbilled: { total, ...work },
    ...basics,
  };
}
