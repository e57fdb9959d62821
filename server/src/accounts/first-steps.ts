import type { FirstStep, FirstSteps } from '@feenote/domain/api/first-steps';

import type { UserContext } from '../context.ts';
import { getFirm } from '../firm/queries.ts';

const ISSUED_INVOICES = 'SELECT 1 FROM invoices WHERE firmId = :firmId AND number IS NOT NULL';
const COLLEAGUES = 'SELECT 1 FROM users WHERE firmId = :firmId AND id <> :userId';
const CASES = 'SELECT id FROM cases WHERE firmId = :firmId';
const TIME_ON_CASE = 'SELECT 1 FROM time_entries WHERE caseId = cases.id AND invoiceId IS NULL';

export function listFirstSteps(context: UserContext): FirstSteps {
  if (hasAny(context, ISSUED_INVOICES)) {
    return { hasInvoiced: true, steps: [], unpricedCaseId: null };
  }
  const hasTime = hasAny(context, `${CASES} AND EXISTS (${TIME_ON_CASE})`);
  const unpricedCaseId = findUnpricedCaseId(context);

  const steps: FirstStep[] = [];
  if (!getFirm(context).address) steps.push('letterhead');
  if (context.user.defaultRate === 0) steps.push('rate');
  // Whoever starts work without a colleague probably practices alone.
  if (!hasTime && !hasAny(context, COLLEAGUES)) steps.push('colleague');
  if (!hasTime && hasAny(context, CASES)) steps.push('time');
  if (hasTime && !unpricedCaseId) steps.push('invoice');
  return { hasInvoiced: false, steps, unpricedCaseId };
}

function hasAny({ database, firmId, user }: UserContext, rows: string): boolean {
  return database.exists(rows, { firmId, userId: user.id });
}

/** A rate of 0 that was typed for the entry or the case is meant, and does not count. */
function findUnpricedCaseId({ database, firmId }: UserContext): string | null {
  const matter = database.get<{ id: string }>(
    `${CASES} AND billingType = 'hourly' AND hourlyRate IS NULL AND EXISTS
       (${TIME_ON_CASE} AND billable = 1 AND rate = 0 AND rateOverride IS NULL
          AND userId NOT IN (SELECT userId FROM case_rates WHERE caseId = cases.id))`,
    { firmId },
  );
  return matter?.id ?? null;
}
