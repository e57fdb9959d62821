import fc from 'fast-check';
import { expect, test } from 'vitest';

import { expenseCost, invoiceTotals, timeAmount, totalAmount } from '../src/billing/amounts.ts';
import { createFormats } from '../src/formats.ts';
import { LIMITS } from '../src/limits.ts';
import { createTypedNumbers } from '../src/typing/typed-numbers.ts';

const CASES = Number(process.env.MONEY_CASES ?? 500);

const check = (property) => fc.assert(property, { seed: 20_270_107, numRuns: CASES });

// The oracle counts in whole BigInts, and shares no code with the rules.
const halfUp = (dividend, divisor) => (2n * dividend + divisor) / (2n * divisor);
const exactTime = ({ minutes, rate }) => halfUp(BigInt(minutes) * BigInt(rate), 60n);

const amounts = fc.integer({ min: 0, max: LIMITS.amount });
const times = fc.record({
  minutes: fc.integer({ min: 1, max: LIMITS.minutes }),
  rate: fc.oneof(fc.nat(100_000), fc.integer({ min: 0, max: LIMITS.rate })),
  billable: fc.constant(true),
});

test('time is priced to the cent', () => {
  check(
    fc.property(times, (time) => {
      expect(BigInt(timeAmount(time))).toBe(exactTime(time));
    }),
  );
});

test('an expense is priced to the cent', () => {
  // Round figures land on half a cent far more often than others.
  const figures = fc.oneof(
    fc.nat(100_000_000),
    fc.nat(2_000).map((count) => count * 50),
  );
  check(
    fc.property(figures, figures, (hundredths, thousandths) => {
      const cost = expenseCost({ unitCost: hundredths / 100, quantity: thousandths / 1_000 });
      expect(BigInt(cost)).toBe(halfUp(BigInt(hundredths) * BigInt(thousandths), 100_000n));
    }),
  );
});

test('an invoice’s total holds to the cent', () => {
  check(
    fc.property(fc.array(times), amounts, fc.nat(100_000), (entries, offer, taxThousandths) => {
      const exactSubtotal = entries.reduce((sum, entry) => sum + exactTime(entry), 0n);
      const discount = BigInt(offer) % (exactSubtotal + 1n);
      const taxable = exactSubtotal - discount;

      const subtotal = totalAmount(entries.map((entry) => ({ amount: timeAmount(entry) })));
      const { total } = invoiceTotals(subtotal, Number(discount), taxThousandths / 1_000);
      expect(BigInt(total)).toBe(taxable + halfUp(taxable * BigInt(taxThousandths), 100_000n));
    }),
  );
});

const REGIONS = [
  ['en-US', 'USD', '.'],
  ['de-DE', 'EUR', ','],
  ['fr-FR', 'EUR', ','],
  ['de-CH', 'CHF', '.'],
  ['en-IN', 'INR', '.'],
  ['en-US', 'JPY', '.'],
  ['de-DE', 'KWD', ','],
];

test.for(REGIONS)('money shown in %s as %s reads back the same', ([locale, currency, mark]) => {
  const formats = createFormats(locale, currency);
  const { money } = createTypedNumbers(mark, currency);
  check(
    fc.property(amounts, (amount) => {
      expect(money.decode(formats.money(amount))).toBe(amount);
      expect(money.decode(money.encode(amount))).toBe(amount);
    }),
  );
});
