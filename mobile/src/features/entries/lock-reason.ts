import type { LocalEntry, Pricing } from './entry-summary';

/** Why the server would take no change to an entry, or null if it would. */
export function lockReason(local: LocalEntry, { cases }: Pricing): string | null {
  const saved = local.server?.record;
  if (!saved) return null;
  if (saved.invoiceId) return 'This entry is on a final invoice, so it cannot change.';
  const isClosed = cases.get(saved.caseId)?.status === 'closed';
  return isClosed ? 'This entry’s case is closed, so it cannot change.' : null;
}
