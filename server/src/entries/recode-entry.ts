import type { CodeName } from '@feenote/domain/ledes/utbms';

import type { FirmContext } from '../context.ts';
import { findExpense, upsertExpense } from './expense-queries.ts';
import { findTimeEntry, upsertTimeEntry } from './time-queries.ts';
import { stampEdit, stampRefresh } from '../sync/versions.ts';

type Codes = Partial<Record<CodeName, string | null>>;

/** Gives an entry the codes set on its line of this invoice, unless another invoice has billed it. */
export function recodeEntry(
  context: FirmContext,
  { id, invoiceId }: { id: string; invoiceId: string },
  codes: Codes,
): void {
  const entry = findTimeEntry(context, id) ?? findExpense(context, id);
  if (!entry || (entry.invoiceId !== null && entry.invoiceId !== invoiceId)) return;
  const replaced = replacedCodes(entry, codes);
  if (replaced.length === 0) return;

  const isTime = 'minutes' in entry;
  if (isTime) upsertTimeEntry(context, { ...entry, ...codes });
  else upsertExpense(context, { ...entry, ...codes });

  // Filling a blank overrules nobody, so an edit under way on a phone need not conflict with it.
  const kind = isTime ? 'timeEntry' : 'expense';
  if (replaced.every((code) => code === null)) stampRefresh(context, kind, [id]);
  else stampEdit(context, kind, id, entry.userId);
}

function replacedCodes(saved: Codes, codes: Codes): Codes[CodeName][] {
  const names = Object.keys(codes) as CodeName[];
  return names.filter((name) => codes[name] !== saved[name]).map((name) => saved[name]);
}
