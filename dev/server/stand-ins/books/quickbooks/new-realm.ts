import { randomInt } from 'node:crypto';

import type { Ledger, Realm } from './state.ts';
import { insert } from './tables.ts';

const ACCOUNTS = [
  ['Operating Checking', 'Bank', 'Checking'],
  ['Client Trust (IOLTA)', 'Bank', 'TrustAccounts'],
  ['Undeposited Funds', 'Other Current Asset', 'UndepositedFunds'],
  ['Accounts Receivable', 'Accounts Receivable', 'AccountsReceivable'],
  ['Legal Fee Income', 'Income', 'ServiceFeeIncome'],
  ['Billable Expense Income', 'Income', 'ServiceFeeIncome'],
  ['Uncategorized Income', 'Income', 'ServiceFeeIncome'],
  ['Office Expenses', 'Expense', 'OfficeGeneralAdministrativeExpenses'],
] as const;

const US_TAX_CODES = { 'State sales tax': [6.25, 2], 'City sales tax': [10] };
const CANADIAN_TAX_CODES = { Exempt: [0], GST: [5], 'HST ON': [13], 'GST/QST QC': [5, 9.975] };

/** Any currency but USD makes a company outside the US, with Canada's tax codes. */
export function newRealm(now: () => Date, name: string, currency: string): Realm {
  const ledger = { now, realm: emptyRealm(name, currency) };
  for (const [FullyQualifiedName, AccountType, AccountSubType] of ACCOUNTS) {
    insert(ledger, 'Account', { FullyQualifiedName, AccountType, AccountSubType, Active: true });
  }
  addTaxCodes(ledger, currency === 'USD' ? US_TAX_CODES : CANADIAN_TAX_CODES);
  return ledger.realm;
}

function addTaxCodes(ledger: Ledger, percentsByName: Record<string, number[]>): void {
  for (const [Name, percents] of Object.entries(percentsByName)) {
    const TaxRateDetail = percents.map((RateValue) => ({
      TaxRateRef: { value: insert(ledger, 'TaxRate', { RateValue, Active: true }).Id },
    }));
    insert(ledger, 'TaxCode', { Name, SalesTaxRateList: { TaxRateDetail }, Active: true });
  }
}

function emptyRealm(name: string, currency: string): Realm {
  return {
    // Too large for a JavaScript number, as real ones are.
    id: `9341${randomInt(1e11, 1e12)}`,
    name,
    country: currency.slice(0, 2),
    currency,
    settings: {
      salesTax: currency === 'USD' ? 'automated' : 'manual',
      autoApplyCredit: false,
      allowDiscount: false,
      customNumbers: true,
      refusesDuplicateNumbers: true,
      closedThrough: null,
      isSubscribed: true,
    },
    lastId: 0,
    tables: {
      Account: {},
      CreditMemo: {},
      Customer: {},
      Invoice: {},
      Item: {},
      Payment: {},
      TaxCode: {},
      TaxRate: {},
      Vendor: {},
    },
    deletions: [],
    replies: {},
  };
}
