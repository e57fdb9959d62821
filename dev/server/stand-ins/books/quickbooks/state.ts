import type { Day } from '@feenote/domain/days';

// Records are kept as the API shows them, so their money is in dollars.

export interface Reference {
  value: string;
}

export interface Row {
  Id: string;
  SyncToken: string;
  MetaData: { CreateTime: string; LastUpdatedTime: string };
  Active?: boolean;
}

interface Link {
  TxnId: string;
  TxnType: 'Invoice' | 'Payment' | 'CreditMemo' | 'Deposit';
}

interface Party extends Row {
  DisplayName: string;
  PrimaryEmailAddr?: { Address: string };
}

interface Transaction extends Row {
  CustomerRef: Reference;
  TxnDate: Day;
  TotalAmt: number;
  PrivateNote?: string;
}

export interface Invoice extends Transaction {
  DocNumber?: string;
  Line: { Amount: number; DetailType: string }[];
  TxnTaxDetail?: { TotalTax?: number };
  Balance: number;
  LinkedTxn: Link[];
}

export interface PaymentLine {
  Amount: number;
  LinkedTxn: [Link];
}

export interface Payment extends Transaction {
  PaymentRefNum?: string;
  Line: PaymentLine[];
  UnappliedAmt: number;
  /** The bank deposit that it is part of. */
  LinkedTxn?: Link[];
}

export interface Rows {
  Account: Row & { FullyQualifiedName: string; AccountType: string; AccountSubType: string };
  CreditMemo: Transaction & { DocNumber?: string; RemainingCredit: number };
  Customer: Party;
  Invoice: Invoice;
  Item: Row & { Name: string };
  Payment: Payment;
  TaxCode: Row & { Name: string; SalesTaxRateList: { TaxRateDetail: { TaxRateRef: Reference }[] } };
  TaxRate: Row & { RateValue: number };
  Vendor: Party;
}
export type Entity = keyof Rows;

export interface Settings {
  /** Only a US company can have `automated`. */
  salesTax: 'automated' | 'manual' | 'off';
  autoApplyCredit: boolean;
  allowDiscount: boolean;
  customNumbers: boolean;
  refusesDuplicateNumbers: boolean;
  closedThrough: Day | null;
  isSubscribed: boolean;
}

/** One company. */
export interface Realm {
  id: string;
  name: string;
  country: string;
  currency: string;
  settings: Settings;
  lastId: number;
  tables: { [Name in Entity]: Record<string, Rows[Name]> };
  deletions: { entity: Entity; id: string; at: string }[];
  /** By `requestid`. */
  replies: Record<string, { status: number; body: string; at: string }>;
}

/** What the stand-in's actions work on. */
export interface Ledger {
  realm: Realm;
  now: () => Date;
}
