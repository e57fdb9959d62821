import type { Client, ClientBasics, ClientFields } from '@feenote/domain/api/clients';
import type { Page, SearchQuery } from '@feenote/domain/api/pages';
import { searchable } from '@feenote/domain/search';

import type { FirmContext } from '../context.ts';
import { allOf } from '../database/conditions.ts';
import { cursorParameters, mapPage, PAGE_LIMIT, toPage } from '../database/paging.ts';
import { holdsEveryWord, wordsParameter } from '../database/search.ts';
import { notFound } from '../http/refusal.ts';
import { IS_UNPAID } from '../invoices/conditions.ts';

export type StoredClient = ClientFields & Pick<Client, 'portalEnabled'>;

type ClientRow = Omit<Client, 'portalEnabled'> & { portalEnabled: number; searchText: string };

const SELECT_CLIENTS = `
  SELECT id, name, code, email, phone, address, portalEnabled, createdAt, searchText,
    (SELECT total(total - paid) FROM invoices WHERE clientId = clients.id AND ${IS_UNPAID}) AS balance
  FROM clients`;

export function getClient({ database, firmId }: FirmContext, id: string): Client {
  const row = database.get<ClientRow>(`${SELECT_CLIENTS} WHERE firmId = :firmId AND id = :id`, {
    firmId,
    id,
  });
  if (!row) throw notFound('client');
  return toClient(row);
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
  { search = '', cursor }: SearchQuery,
): Page<Client> {
  const where = allOf(
    'firmId = :firmId',
    holdsEveryWord('searchText', search),
    cursor && '(searchText, id) > (:cursorKey, :cursorId)',
  );
  const rows = database.all<ClientRow>(
    `${SELECT_CLIENTS} WHERE ${where} ORDER BY searchText, id ${PAGE_LIMIT}`,
    { firmId, ...wordsParameter(search), ...cursorParameters(cursor) },
  );
  return mapPage(toPage(rows, 'searchText'), toClient);
}

export function isCodeTaken({ database, firmId }: FirmContext, id: string, code: string): boolean {
  return database.exists(
    'SELECT 1 FROM clients WHERE firmId = :firmId AND code = :code AND id <> :id',
    { firmId, id, code },
  );
}

/** Whether its contact details were erased on request, and none have been entered since. */
export function isClientErased({ database, firmId }: FirmContext, id: string): boolean {
  const sql = 'SELECT 1 FROM clients WHERE firmId = :firmId AND id = :id AND erasedAt IS NOT NULL';
  return database.exists(sql, { firmId, id });
}

export function upsertClient(
  { database, clock, firmId }: FirmContext,
  id: string,
  client: StoredClient,
): void {
  const searchText = searchable(client.name, client.code);
  const portalEnabled = Number(client.portalEnabled);
  database.run(
    `INSERT INTO clients
       (id, firmId, name, code, email, phone, address, portalEnabled, searchText, createdAt)
     VALUES
       (:id, :firmId, :name, :code, :email, :phone, :address, :portalEnabled, :searchText, :now)
     ON CONFLICT (id) DO UPDATE SET name = :name, code = :code, email = :email, phone = :phone,
       address = :address, portalEnabled = :portalEnabled, searchText = :searchText,
       erasedAt = iif(coalesce(:email, :phone, :address) IS NULL, erasedAt, NULL)
     WHERE firmId = :firmId`,
    { ...client, id, firmId, portalEnabled, searchText, now: clock().toISOString() },
  );
}

export function deleteClientRow({ database, firmId }: FirmContext, id: string): void {
  database.run('DELETE FROM clients WHERE firmId = :firmId AND id = :id', { firmId, id });
}

function toClient(row: ClientRow): Client {
  return { ...row, portalEnabled: row.portalEnabled === 1 };
}
