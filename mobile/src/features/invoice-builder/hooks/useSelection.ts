import { invoiceTotals } from '@feenote/domain/billing/amounts';
import { useWatch } from 'react-hook-form';

import type { FormControl } from '@/components/form/field-props';
import {
  type EntrySummary,
  summarizeNewestFirst,
  totalOfEntries,
} from '@/features/entries/entry-summary';
import type { Sums } from '@/features/invoices/components/Totals';
import { useMe } from '@/services/session/useAccount';
import { useFormats } from '@/services/useFormats';
import { fromServer } from '@/storage/local-record';

import type { BuilderValues } from '../builder-form';
import type { Materials } from '../queries';

export interface Selection {
  /** The unbilled entries of the period, oldest first. */
  listed: EntrySummary[];
  ticked: EntrySummary[];
  hasLines: boolean;
  sums: Sums;
}

/** What the invoice holds and comes to, as the form stands. */
export function useSelection(control: FormControl<BuilderValues>, materials: Materials): Selection {
  const { typed } = useFormats();
  const entries = useOldestFirst(materials);
  const [periodStart, periodEnd, tickedIds, showHours, discountText, taxText] = useWatch({
    control,
    name: ['periodStart', 'periodEnd', 'tickedIds', 'showHours', 'discount', 'taxPct'],
  });

  const tickedSet = new Set(tickedIds);
  const listed = entries.filter(({ date }) => date >= periodStart && date <= periodEnd);
  const ticked = listed.filter(({ id }) => tickedSet.has(id));
  const { flatFee } = materials.matter.unbilled;
  const hasLines = flatFee !== null || ticked.some((entry) => showHours || entry.amount !== null);

  const subtotal = totalOfEntries(ticked) + (flatFee ?? 0);
  const discount = Math.min(typed.money.safeDecode(discountText).data ?? 0, subtotal);
  const taxPct = typed.percent.safeDecode(taxText).data ?? 0;
  return {
    listed,
    ticked,
    hasLines,
    sums: { discount, taxPct, ...invoiceTotals(subtotal, discount, taxPct) },
  };
}

function useOldestFirst({ matter, unbilled }: Materials): EntrySummary[] {
  const pricing = { me: useMe(), cases: new Map([[matter.id, matter]]) };
  const time = unbilled.timeEntries.map((entry) => fromServer('timeEntry', entry));
  const expenses = unbilled.expenses.map((expense) => fromServer('expense', expense));
  return summarizeNewestFirst([...time, ...expenses], pricing).reverse();
}
