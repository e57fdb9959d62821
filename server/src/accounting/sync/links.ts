import type { FirmContext } from '../../context.ts';

export interface CustomerLink {
  customerId: string;
  /** Null where it is not known which of the client's details the books have. */
  digest: string | null;
}

export interface PaymentLink {
  invoiceId: string;
  paymentId: string;
  booksId: string;
  amount: number;
  enteredIn: 'feenote' | 'books' | 'both';
}

const SELECT_CUSTOMER_LINK = `SELECT accountingRef AS customerId, accountingDigest AS digest
  FROM clients WHERE firmId = :firmId AND id = :clientId AND accountingRef IS NOT NULL`;

const NOTE_CUSTOMER_ATTEMPTS = `UPDATE clients SET accountingDigest = ''
  WHERE firmId = :firmId AND accountingDigest IS NULL`;
const OF_INVOICE = 'firmId = :firmId AND invoiceId = :invoiceId';

export function findCustomerLink(
  { database, firmId }: FirmContext,
  clientId: string,
): CustomerLink | undefined {
  return database.get<CustomerLink>(SELECT_CUSTOMER_LINK, { firmId, clientId });
}

export function getCustomerId({ database, firmId }: FirmContext, clientId: string): string {
  return database.one<CustomerLink>(SELECT_CUSTOMER_LINK, { firmId, clientId }).customerId;
}

export function isCustomerLinked({ database, firmId }: FirmContext, customerId: string): boolean {
  const sql = 'SELECT 1 FROM clients WHERE firmId = :firmId AND accountingRef = :customerId';
  return database.exists(sql, { firmId, customerId });
}

export function saveCustomerLink(
  { database, firmId }: FirmContext,
  clientId: string,
  link: CustomerLink,
): void {
  database.run(
    `UPDATE clients SET accountingRef = :customerId, accountingDigest = :digest
     WHERE firmId = :firmId AND id = :clientId`,
    { ...link, firmId, clientId },
  );
}

/** A digest without a link says that the books may have made a customer of this client. */
export function noteCustomerAttempt({ database, firmId }: FirmContext, clientId: string): void {
  database.run(`${NOTE_CUSTOMER_ATTEMPTS} AND id = :clientId`, { firmId, clientId });
}

export function noteEveryCustomerAttempted({ database, firmId }: FirmContext): void {
  database.run(NOTE_CUSTOMER_ATTEMPTS, { firmId });
}

export function wasCustomerAttempted({ database, firmId }: FirmContext, clientId: string): boolean {
  return database.exists(
    `SELECT 1 FROM clients
     WHERE firmId = :firmId AND id = :clientId AND accountingDigest IS NOT NULL`,
    { firmId, clientId },
  );
}

/** The id in the books of the client's newest invoice there. */
export function findLatestAccountingRef(
  { database, firmId }: FirmContext,
  clientId: string,
): string | undefined {
  return database.get<{ accountingRef: string }>(
    `SELECT accountingRef FROM invoices
     WHERE firmId = :firmId AND clientId = :clientId AND accountingRef IS NOT NULL
     ORDER BY createdAt DESC LIMIT 1`,
    { firmId, clientId },
  )?.accountingRef;
}

export function saveAccountingRef(
  { database, firmId }: FirmContext,
  invoiceId: string,
  accountingRef: string | null,
): void {
  database.run(
    'UPDATE invoices SET accountingRef = :accountingRef WHERE firmId = :firmId AND id = :invoiceId',
    { firmId, invoiceId, accountingRef },
  );
}

export function listPaymentLinks(
  { database, firmId }: FirmContext,
  invoiceId: string,
): PaymentLink[] {
  return database.all<PaymentLink>(
    `SELECT invoiceId, paymentId, booksId, amount, enteredIn FROM books_payments
     WHERE ${OF_INVOICE}`,
    { firmId, invoiceId },
  );
}

export function linkPayment({ database, firmId }: FirmContext, link: PaymentLink): void {
  database.run(
    `REPLACE INTO books_payments (firmId, invoiceId, booksId, paymentId, amount, enteredIn)
     VALUES (:firmId, :invoiceId, :booksId, :paymentId, :amount, :enteredIn)`,
    { ...link, firmId },
  );
}

export function unlinkPayment({ database, firmId }: FirmContext, link: PaymentLink): void {
  const sql = `DELETE FROM books_payments WHERE ${OF_INVOICE} AND booksId = :booksId`;
  database.run(sql, { ...link, firmId });
}

export function noteAttempt(
  { database, firmId }: FirmContext,
  invoiceId: string,
  paymentId: string,
): void {
  database.run(
    `INSERT OR IGNORE INTO books_attempts (firmId, invoiceId, paymentId)
     VALUES (:firmId, :invoiceId, :paymentId)`,
    { firmId, invoiceId, paymentId },
  );
}

export function wasAttempted(
  { database, firmId }: FirmContext,
  invoiceId: string,
  paymentId: string,
): boolean {
  const sql = `SELECT 1 FROM books_attempts WHERE ${OF_INVOICE} AND paymentId = :paymentId`;
  return database.exists(sql, { firmId, invoiceId, paymentId });
}
