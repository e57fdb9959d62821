// SQL conditions on a row of `invoices`. Each repeats the WHERE of a partial index word for word,
// which is what lets SQLite use that index.

export const IS_UNPAID = `invoices.status IN ('final', 'partially_paid')`;

export const HAS_EXCESS = `invoices.paid > iif(invoices.status = 'void', 0, invoices.total)`;

export const HOLDS_FLAT_FEE = `invoices.holdsFlatFee = 1 AND invoices.status NOT IN ('draft', 'void')`;
