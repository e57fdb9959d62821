import type { ExpenseFields, TimeEntryFields } from '@feenote/domain/api/entries';

import type { ScreenFormats } from '@/services/useFormats';

import type { Pricing } from './entry-summary';

/** Each of the form's fields in words, always in the same order. An unset one is empty. */
export function entryInWords(
  fields: TimeEntryFields | ExpenseFields,
  { cases }: Pricing,
  formats: ScreenFormats,
): string[] {
  const common = [
    fields.description,
    cases.get(fields.caseId)?.title ?? 'Another case',
    formats.day(fields.date),
    fields.billable ? 'Billable' : 'Non-billable',
  ];
  if ('minutes' in fields) {
    const rate = fields.rateOverride === null ? '' : formats.rate(fields.rateOverride);
    const codes = [fields.taskCode ?? '', fields.activityCode ?? ''];
    return [formats.hours(fields.minutes), ...common, rate, ...codes];
  }
  const cost = `${formats.number(fields.quantity)} × ${formats.money(fields.unitCost)}`;
  return [cost, fields.category, ...common, fields.expenseCode ?? ''];
}
