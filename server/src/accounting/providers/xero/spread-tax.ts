import { invoiceTotals } from '@feenote/domain/billing/amounts';
import { sum } from 'es-toolkit';

/**
 * Xero adds up the tax of each line, and we round once on the whole. So a line's tax is the tax on
 * it and the lines after it, less the tax on those alone. That is within a cent of its exact share,
 * and the lines add up to our tax.
 */
export function spreadTax(amounts: number[], taxPct: number): number[] {
  const taxOn = (taxable: number): number => invoiceTotals(taxable, 0, taxPct).tax;
  const taxes = [];
  let remaining = sum(amounts);
  for (const amount of amounts) {
    taxes.push(taxOn(remaining) - taxOn(remaining - amount));
    remaining -= amount;
  }
  return taxes;
}
