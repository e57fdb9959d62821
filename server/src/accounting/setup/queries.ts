import type { BooksSetup } from '@feenote/domain/api/accounting';

import type { FirmContext } from '../../context.ts';
import type { BooksConnection } from '../connection/queries.ts';
import type { Mapping } from '../providers/provider.ts';

interface StoredSetup extends BooksSetup {
  /** Null while the set-up waits to be confirmed again. */
  mapping: Mapping | null;
  pulledAt: string;
}

type Row = Omit<StoredSetup, 'mapping'> & { mapping: string | null };

/** The set-up of this connection's company. One that was made for another is not found. */
export function findSetup(
  { database, firmId }: FirmContext,
  { provider, accountId }: BooksConnection,
): StoredSetup | undefined {
  const row = database.get<Row>(
    `SELECT feesAccountId, expensesAccountId, depositAccountId, taxCodeId, syncFrom, mapping,
       pulledAt
     FROM books_setups WHERE firmId = :firmId AND provider = :provider AND accountId = :accountId`,
    { firmId, provider, accountId },
  );
  return row && { ...row, mapping: row.mapping ? (JSON.parse(row.mapping) as Mapping) : null };
}

export function saveSetup(
  { database, firmId }: FirmContext,
  { provider, accountId }: BooksConnection,
  setup: StoredSetup,
): void {
  database.run(
    `REPLACE INTO books_setups (firmId, provider, accountId, feesAccountId, expensesAccountId,
       depositAccountId, taxCodeId, syncFrom, mapping, pulledAt)
     VALUES (:firmId, :provider, :accountId, :feesAccountId, :expensesAccountId,
       :depositAccountId, :taxCodeId, :syncFrom, :mapping, :pulledAt)`,
    { ...setup, firmId, provider, accountId, mapping: JSON.stringify(setup.mapping) },
  );
}

export function unconfirmSetup({ database, firmId }: FirmContext): void {
  database.run('UPDATE books_setups SET mapping = NULL WHERE firmId = :firmId', { firmId });
}

export function markPulled({ database, firmId }: FirmContext, pulledAt: string): void {
  const sql = 'UPDATE books_setups SET pulledAt = :pulledAt WHERE firmId = :firmId';
  database.run(sql, { firmId, pulledAt });
}

/** Payments that came from the company being left stay, and count as typed in from now on. */
export function forgetLinks({ database, firmId }: FirmContext): void {
  const statements = [
    'DELETE FROM books_queue WHERE firmId = :firmId',
    'DELETE FROM books_problems WHERE firmId = :firmId',
    'DELETE FROM books_payments WHERE firmId = :firmId',
    `UPDATE restores SET lostInvoices = '[]' WHERE firmId = :firmId`,
    'UPDATE invoices SET accountingRef = NULL WHERE firmId = :firmId AND accountingRef IS NOT NULL',
    'UPDATE clients SET accountingRef = NULL WHERE firmId = :firmId AND accountingRef IS NOT NULL',
    `UPDATE payments SET origin = 'manual', providerId = NULL
     WHERE firmId = :firmId AND providerId IS NOT NULL AND origin = 'books'`,
  ];
  for (const sql of statements) database.run(sql, { firmId });
}
