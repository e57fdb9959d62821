import type { User } from '@feenote/domain/api/accounts';
import type { CaseBasics } from '@feenote/domain/api/cases';
import { expenseCost, timeAmount } from '@feenote/domain/billing/amounts';
import type { Day } from '@feenote/domain/days';
import { orderBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';

import { type LocalRecord, serverRecord, shownFields } from '@/storage/local-record';
import type { Rows } from '@/storage/table';

import { expectedRate } from './expected-rate';

export type LocalEntry = LocalRecord<'timeEntry'> | LocalRecord<'expense'>;

/** A time entry or an expense as lists show it, with this phone's unsent edits applied. */
export interface EntrySummary {
  id: string;
  local: LocalEntry;
  caseId: string;
  userId: string;
  date: Day;
  title: string;
  billable: boolean;
  isInvoiced: boolean;
  /** Zero for an expense. */
  minutes: number;
  /** Null for time. */
  category: string | null;
  /** Null for time that has no price: not billable, on a flat fee, or not yet known. */
  amount: number | null;
}

export interface Pricing {
  me: User;
  cases: Rows<CaseBasics>;
}

/** Null for an entry that this person has deleted. */
export function summarize(local: LocalEntry, pricing: Pricing): EntrySummary | null {
  const particulars = local.kind === 'timeEntry' ? ofTime(local, pricing) : ofExpense(local);
  if (!particulars) return null;
  const saved = local.server?.record;
  return {
    ...particulars,
    id: local.id,
    local,
    userId: saved?.userId ?? pricing.me.id,
    isInvoiced: Boolean(saved?.invoiceId),
  };
}

export function summarizeNewestFirst(locals: LocalEntry[], pricing: Pricing): EntrySummary[] {
  const entries = locals.flatMap((local) => summarize(local, pricing) ?? []);
  return orderBy(entries, ['date', 'id'], ['desc', 'desc']);
}

export function totalOfEntries(entries: EntrySummary[]): number {
  return sumBy(entries, (entry) => entry.amount ?? 0);
}

type Particulars = Omit<EntrySummary, 'id' | 'local' | 'userId' | 'isInvoiced'>;

function ofTime(local: LocalRecord<'timeEntry'>, { me, cases }: Pricing): Particulars | null {
  const fields = shownFields(local);
  if (!fields) return null;
  const matter = cases.get(fields.caseId);
  const { rate } = expectedRate(fields, serverRecord(local), matter, me);
  const isCharged = fields.billable && matter?.billingType !== 'flat';
  return {
    ...fields,
    title: fields.description || 'No description',
    category: null,
    amount: isCharged && rate !== null ? timeAmount({ ...fields, rate }) : null,
  };
}

function ofExpense(local: LocalRecord<'expense'>): Particulars | null {
  const fields = shownFields(local);
  if (!fields) return null;
  const title = fields.description || fields.category;
  return { ...fields, title, minutes: 0, amount: expenseCost(fields) };
}
