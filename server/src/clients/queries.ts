import type { Client, ClientBasics, ClientFields } from '@feenote/domain/api/clients';
import type { Page, SearchQuery } from '@feenote/domain/api/pages';
import { searchable } from '@feenote/domain/search';

import type { FirmContext } from '../context.ts';
import { allOf, holdsWords, wordsParameter } from '../database/conditions.ts';
import { cursorParameters, PAGE_LIMIT, toPage } from '../database/paging.ts';
import { notFound } from '../http/refusal.ts';
import { IS_UNPAID } from '../invoices/conditions.ts';

const SELECT_CLIENTS = `
  SELECT id, name, code, email, phone, address, createdAt, searchText,
    (SELECT total(total - paid) FROM invoices WHERE clientId = clients.id AND ${IS_UNPAID}) AS balance
  FROM clients`;

export function getClient({ database, firmId }: FirmContext, id: string): Client {
  const client = database.get<Client>(`${SELECT_CLIENTS} WHERE firmId = :firmId AND id = :id`, {
    firmId,
    id,
  });
  if (!client) throw notFound('client');
  return client;
}

export function findClientBasics(
  { database, firmId }: FirmContext,
  id: string,
): ClientBasics | null {
  const sql = 'SELECT id, name, code FROM clients WHERE firmId = :firmId AND id = :id';
  return database.get<ClientBasics>(sql, { firmId, id }) ?? null;
}

export function listClients(
  { database, firmId }: FirmContext,
  { search, cursor }: SearchQuery,
): Page<Client> {
  const where = allOf(
    'firmId = :firmId',
    search && holdsWords('clients', search),
    cursor && '(searchText, id) > (:cursorKey, :cursorId)',
  );
  const rows = database.all<Client & { searchText: string }>(
    `${SELECT_CLIENTS} WHERE ${where} ORDER BY searchText, id ${PAGE_LIMIT}`,
    { firmId, ...wordsParameter(search), ...cursorParameters(cursor) },
  );
  return toPage(rows, 'searchText');
}

export function isCodeTaken({ database, firmId }: FirmContext, id: string, code: string): boolean {
  return database.exists(
    'SELECT 1 FROM clients WHERE firmId = :firmId AND code = :code AND id <> :id',
    { firmId, id, code },
  );
}

export function upsertClient(
  { database, clock, firmId }: FirmContext,
  id: string,
  client: ClientFields,
): void {
  const searchText = searchable(client.name, client.code);
  database.run(
    `INSERT INTO clients (id, firmId, name, code, email, phone, address, searchText, createdAt)
     VALUES (:id, :firmId, :name, :code, :email, :phone, :address, :searchText, :now)
     ON CONFLICT (id) DO UPDATE SET name = :name, code = :code, email = :email, phone = :phone,
       address = :address, searchText = :searchText
     WHERE firmId = :firmId`,
    { ...client, id, firmId, searchText, now: clock().toISOString() },
  );
}

export function deleteClientRow({ database, firmId }: FirmContext, id: string): void {
  database.run('DELETE FROM clients WHERE firmId = :firmId AND id = :id', { firmId, id });
}
