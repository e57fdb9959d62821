import { type DraftFields, draftFieldsSchema } from '@feenote/domain/api/invoices';
import { type Day, plusDays } from '@feenote/domain/days';
import type { TypedNumbers } from '@feenote/domain/typing/typed-numbers';
import { pick } from 'es-toolkit/object';
import type { z } from 'zod';

import type { Materials } from './queries';

export type Terms = Omit<DraftFields, 'timeEntryIds' | 'expenseIds'>;

export interface BuilderValues extends Omit<Terms, 'discount' | 'taxPct'> {
  discount: string;
  taxPct: string;
  tickedIds: string[];
}

export function termsSchema({ money, percent }: TypedNumbers): z.ZodType<Terms, object> {
  const { discount, taxPct } = draftFieldsSchema.shape;
  return draftFieldsSchema.omit({ timeEntryIds: true, expenseIds: true }).extend({
    discount: money.transform((amount) => amount ?? 0).pipe(discount),
    taxPct: percent.transform((share) => share ?? 0).pipe(taxPct),
  });
}

export function firstValues(materials: Materials, typed: TypedNumbers, today: Day): BuilderValues {
  const draft = materials.draft ?? likelyDraft(materials, today);
  return {
    ...pick(draft, ['periodStart', 'periodEnd', 'dueDate', 'notes', 'showHours']),
    discount: typed.money.encode(draft.discount || null),
    taxPct: typed.percent.encode(draft.taxPct || null),
    tickedIds: [...draft.timeEntryIds, ...draft.expenseIds],
  };
}

/** From the oldest unbilled entry to today, with everything that no other draft holds. */
function likelyDraft({ firm, unbilled }: Materials, today: Day): DraftFields {
  const days = [...unbilled.timeEntries, ...unbilled.expenses].map((entry) => entry.date);
  const [periodStart = today] = [...days, today].sort();
  return {
    periodStart,
    periodEnd: today,
    dueDate: plusDays(today, firm.termsDays),
    timeEntryIds: freeIds(unbilled.timeEntries),
    expenseIds: freeIds(unbilled.expenses),
    discount: 0,
    taxPct: firm.defaultTaxPct,
    notes: '',
    showHours: false,
  };
}

function freeIds(entries: { id: string; draftIds: string[] }[]): string[] {
  return entries.filter((entry) => entry.draftIds.length === 0).map((entry) => entry.id);
}
