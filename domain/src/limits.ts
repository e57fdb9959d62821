/** The most that Feenote accepts. Money is in the currency's smallest unit, text in characters. */
export const LIMITS = {
  amount: 999_999_999_999,
  rate: 9_999_999_999,
  quantity: 1_000_000,
  minutes: 24 * 60,
  code: 40,
  name: 200,
  email: 254,
  address: 500,
  description: 5_000,
  password: 200,
  ratesInCase: 1_000,
  entriesInInvoice: 5_000,
  changesInPush: 500,
  receiptBytes: 10 * 1024 * 1024,
  receiptMegapixels: 25,
} as const;
