import type { CaseBasics, CaseFields } from '@feenote/domain/api/cases';
import { searchable } from '@feenote/domain/search';

import type { FirmContext } from '../context.ts';
import { notFound, wrongState } from '../http/refusal.ts';

const SELECT_CASES = `
  SELECT cases.id, clientId, clients.name AS clientName, title, matterNo, billingType, status,
    coalesce(case_rates.rate, hourlyRate) AS myRate, closedAt
  FROM cases
  JOIN clients ON clients.id = clientId
  LEFT JOIN case_rates ON caseId = cases.id AND userId = :userId`;

export function findCaseBasics(
  { database, firmId, user }: FirmContext,
  id: string,
): CaseBasics | null {
  const sql = `${SELECT_CASES} WHERE cases.firmId = :firmId AND cases.id = :id`;
  return database.get<CaseBasics>(sql, { firmId, id, userId: user?.id }) ?? null;
}

export function getCaseBasics(context: FirmContext, id: string): CaseBasics {
  const basics = findCaseBasics(context, id);
  if (!basics) throw notFound('case');
  return basics;
}

export function checkCaseIsOpen(context: FirmContext, id: string): void {
  if (getCaseBasics(context, id).status === 'closed') {
    throw wrongState('case_closed', 'This case is closed. An admin can reopen it.');
  }
}

/** In the order of the ids. */
export function listCaseBasics(
  { database, firmId, user }: FirmContext,
  ids: string[],
): CaseBasics[] {
  // The `+` keeps SQLite from going through all of the firm's cases by an index on `firmId`.
  return database.all<CaseBasics>(
    `${SELECT_CASES} JOIN json_each(:ids) AS wanted ON wanted.value = cases.id
     WHERE +cases.firmId = :firmId ORDER BY wanted.key`,
    { firmId, userId: user?.id, ids: JSON.stringify(ids) },
  );
}

export function listCaseIdsOfClient({ database, firmId }: FirmContext, clientId: string): string[] {
  const sql = 'SELECT id FROM cases WHERE firmId = :firmId AND clientId = :clientId';
  return database.all<{ id: string }>(sql, { firmId, clientId }).map((row) => row.id);
}

export function isMatterNoTaken(
  { database, firmId }: FirmContext,
  id: string,
  { clientId, matterNo }: CaseFields,
): boolean {
  return database.exists(
    `SELECT 1 FROM cases
     WHERE firmId = :firmId AND clientId = :clientId AND matterNo = :matterNo AND id <> :id`,
    { firmId, id, clientId, matterNo },
  );
}

export function hasEntries({ database, firmId }: FirmContext, caseId: string): boolean {
  return database.exists(
    `SELECT 1 FROM time_entries WHERE firmId = :firmId AND caseId = :caseId
     UNION ALL SELECT 1 FROM expenses WHERE firmId = :firmId AND caseId = :caseId`,
    { firmId, caseId },
  );
}

export function hasInvoices({ database, firmId }: FirmContext, caseId: string): boolean {
  const sql = 'SELECT 1 FROM invoices WHERE firmId = :firmId AND caseId = :caseId';
  return database.exists(sql, { firmId, caseId });
}

export function upsertCase(
  { database, clock, firmId }: FirmContext,
  id: string,
  fields: CaseFields,
): void {
  const searchText = searchable(fields.title, fields.matterNo);
  database.run(
    `INSERT INTO cases (id, firmId, clientId, title, matterNo, billingType, hourlyRate, flatFee,
       clientMatterId, status, searchText, createdAt, closedAt)
     VALUES (:id, :firmId, :clientId, :title, :matterNo, :billingType, :hourlyRate, :flatFee,
       :clientMatterId, :status, :searchText, :now, iif(:status = 'closed', :now, NULL))
     ON CONFLICT (id) DO UPDATE SET clientId = :clientId, title = :title, matterNo = :matterNo,
       clientMatterId = :clientMatterId,
       billingType = :billingType, hourlyRate = :hourlyRate, flatFee = :flatFee, status = :status,
       searchText = :searchText, closedAt = iif(:status = 'closed', coalesce(closedAt, :now), NULL)
     WHERE firmId = :firmId`,
    { ...fields, id, firmId, searchText, now: clock().toISOString() },
  );
}

export function deleteCaseRow({ database, firmId }: FirmContext, id: string): void {
  database.run('DELETE FROM cases WHERE firmId = :firmId AND id = :id', { firmId, id });
}
