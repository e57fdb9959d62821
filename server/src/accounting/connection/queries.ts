import {
  type BooksProviderId,
  booksProviderSchema,
  type Choice,
} from '@feenote/domain/api/accounting';

import type { FirmContext, Parts } from '../../context.ts';
import { type Connection, findConnection, STILL_CONNECTED } from '../../integrations/queries.ts';

export interface BooksConnection extends Connection {
  provider: BooksProviderId;
}

const OF_FIRM = `firmId = :firmId AND kind = 'accounting'`;

export function findBooksConnection(context: FirmContext): BooksConnection | undefined {
  const connection = findConnection(context, 'accounting');
  return connection && { ...connection, provider: booksProviderSchema.parse(connection.provider) };
}

export function updateCredentials(
  { database, firmId }: FirmContext,
  connection: Connection,
  credentials: string,
): void {
  const sql = `UPDATE integrations SET credentials = :credentials WHERE ${STILL_CONNECTED}`;
  database.run(sql, { ...connection, firmId, credentials });
}

export function listCompanyChoices({ database, firmId }: FirmContext): Choice[] {
  return database.all<Choice>(
    `SELECT value ->> 'id' AS id, value ->> 'name' AS name
     FROM integrations, json_each(companies) WHERE ${OF_FIRM}`,
    { firmId },
  );
}

export function saveCompanyChoices({ database, firmId }: FirmContext, companies: Choice[]): void {
  const sql = `UPDATE integrations SET companies = :companies WHERE ${OF_FIRM}`;
  database.run(sql, { firmId, companies: JSON.stringify(companies) });
}

export function saveCompany({ database, firmId }: FirmContext, company: Choice): void {
  database.run(
    `UPDATE integrations SET accountId = :id, accountName = :name, companies = '[]',
       lastError = NULL
     WHERE ${OF_FIRM}`,
    { ...company, firmId },
  );
}

/** Looks across all firms, since revoking ends the whole app's access to a company. */
export function isCompanyInUse({ database }: Parts, provider: string, companyId: string): boolean {
  return database.exists(
    `SELECT 1 FROM integrations WHERE provider = :provider AND (accountId = :companyId
       OR :companyId IN (SELECT value ->> 'id' FROM json_each(companies)))`,
    { provider, companyId },
  );
}

export function saveLastError({ database, firmId }: FirmContext, reason: string): void {
  database.run(
    `INSERT INTO integrations (firmId, kind, lastError) VALUES (:firmId, 'accounting', :reason)
     ON CONFLICT DO UPDATE SET lastError = :reason`,
    { firmId, reason },
  );
}

export function pauseUntil(
  { database, firmId }: FirmContext,
  connection: Connection,
  pausedUntil: string,
): void {
  const sql = `UPDATE integrations SET pausedUntil = :pausedUntil WHERE ${STILL_CONNECTED}`;
  database.run(sql, { ...connection, firmId, pausedUntil });
}

/** The last error stays in sight for as long as a record waits to be tried again. */
export function markAnswered(
  { database, clock, firmId }: FirmContext,
  connection: Connection,
): void {
  database.run(
    `UPDATE integrations SET lastSyncAt = :now, failures = 0, lastError = iif(
       EXISTS (SELECT 1 FROM books_queue WHERE firmId = :firmId AND failures > 0), lastError, NULL)
     WHERE ${STILL_CONNECTED} AND blocked = 0`,
    { ...connection, firmId, now: clock().toISOString() },
  );
}
