// Every organisation has these accounts and tax rates.

export const SALES_CODE = '400';
export const BANK_ACCOUNT_ID = accountId(1);

const active = { Status: 'ACTIVE', EnablePaymentsToAccount: false, TaxType: 'NONE' };
// A line that names no tax rate gets its account's.
const revenue = { ...active, Type: 'REVENUE', TaxType: 'OUTPUT' };

export const ACCOUNTS = [
  { ...active, Code: undefined, Name: 'Checking Account', Type: 'BANK' },
  { ...active, Code: '120', Name: 'Accounts Receivable', Type: 'CURRENT' },
  { ...active, Code: '130', Name: 'Card Clearing', Type: 'CURRENT', EnablePaymentsToAccount: true },
  { ...revenue, Code: SALES_CODE, Name: 'Fee Income' },
  { ...revenue, Code: '410', Name: 'Reimbursed Expenses' },
  { ...revenue, Code: '420', Name: 'Seminars', Status: 'ARCHIVED' },
  { ...active, Code: '600', Name: 'Advertising', Type: 'EXPENSE' },
  { ...active, Code: '860', Name: 'Rounding', Type: 'CURRLIAB', SystemAccount: 'ROUNDING' },
].map((account, index) => ({ AccountID: accountId(index + 1), ...account }));

const onSales = { Status: 'ACTIVE', CanApplyToRevenue: true };

export const TAX_RATES = [
  { ...onSales, TaxType: 'NONE', Name: 'Tax Exempt', EffectiveRate: 0 },
  { ...onSales, TaxType: 'OUTPUT', Name: 'Tax on Services', EffectiveRate: 8.25 },
  { ...onSales, TaxType: 'TAX001', Name: 'City and State Tax', EffectiveRate: 10 },
  { ...onSales, TaxType: 'TAX002', Name: 'Old Tax', EffectiveRate: 6, Status: 'DELETED' },
  { ...onSales, TaxType: 'INPUT', Name: 'Use Tax', EffectiveRate: 8.25, CanApplyToRevenue: false },
];

function accountId(position: number): string {
  return `acc00000-0000-4000-8000-${String(position).padStart(12, '0')}`;
}
