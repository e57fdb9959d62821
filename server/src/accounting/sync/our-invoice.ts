import { setImmediate as letRequestsIn } from 'node:timers/promises';

import type { InvoiceLine, InvoiceSummary } from '@feenote/domain/api/invoices';
import type { Formats } from '@feenote/domain/formats';
import { pick } from 'es-toolkit';

import type { SyncContext } from './context.ts';
import { getCustomerId } from './links.ts';
import { listLines } from '../../invoices/line-queries.ts';
import type { OurInvoice, OurLine } from '../providers/records.ts';

/** A batch can have thousands of lines, so it is read in steps. */
export async function toOurInvoices(
  context: SyncContext,
  invoices: InvoiceSummary[],
): Promise<OurInvoice[]> {
  const translated = [];
  for (const invoice of invoices) {
    translated.push(toOurInvoice(context, invoice));
    await letRequestsIn();
  }
  return translated;
}

function toOurInvoice(context: SyncContext, invoice: InvoiceSummary): OurInvoice {
  const { id, number, issueDate } = invoice;
  if (number === null || issueDate === null) throw new Error('A draft was queued for the books.');
  const printed = listLines(context, id).filter((line) => !line.hidden);
  return {
    ...pick(invoice, ['dueDate', 'discount', 'taxPct', 'tax', 'total']),
    marker: id,
    customerId: getCustomerId(context, invoice.clientId),
    number,
    issueDate,
    lines: printed.map((line) => toOurLine(line, context.formats)),
  };
}

/** The books multiply for themselves, so a line that we rounded goes as one unit at its amount. */
function toOurLine(line: InvoiceLine, formats: Formats): OurLine {
  const { date, quantity, rate, amount } = line;
  const kind = line.kind === 'expense' ? 'expense' : 'fee';
  const description = line.description || 'Time';
  if (multipliesExactly(line))
    return { kind, date, description, quantity, unitPrice: rate, amount };

  const measure = line.kind === 'time' ? formats.hours(line.minutes) : formats.number(quantity);
  const explained = `${description} (${measure} at ${formats.money(rate)})`;
  return { kind, date, description: explained, quantity: 1, unitPrice: amount, amount };
}

function multipliesExactly({ quantity, rate, amount }: InvoiceLine): boolean {
  const hundredths = Math.round(quantity * 100);
  const isPlain = hundredths / 100 === quantity && Number.isInteger(rate);
  return isPlain && hundredths * rate === amount * 100;
}
