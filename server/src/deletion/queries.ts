import type { DeletionRequest } from '@feenote/domain/api/deletion';
import type { Page, PageQuery } from '@feenote/domain/api/pages';

import type { FirmContext, Parts } from '../context.ts';
import { allOf } from '../database/conditions.ts';
import { cursorParameters, PAGE_LIMIT, toPage } from '../database/paging.ts';
import { notFound } from '../http/refusal.ts';
import { retryAt } from '../jobs/back-off.ts';

export type SubjectKind = DeletionRequest['kind'];

export interface StoredRequest extends Omit<DeletionRequest, 'subjectName' | 'isOverdue'> {
  firmId: string;
  changedAt: string;
  nextStepAt: string | null;
  failures: number;
}

const SELECT_REQUESTS = 'SELECT * FROM deletion_requests';
const SELECT_OPEN = `${SELECT_REQUESTS} WHERE firmId = :firmId AND status = 'received'`;

export function findRequest(
  { database, firmId }: FirmContext,
  id: string,
): StoredRequest | undefined {
  return database.get(`${SELECT_REQUESTS} WHERE firmId = :firmId AND id = :id`, { firmId, id });
}

export function getRequest(context: FirmContext, id: string): StoredRequest {
  const request = findRequest(context, id);
  if (!request) throw notFound('request');
  return request;
}

export function findOpenRow(
  { database, firmId }: FirmContext,
  kind: SubjectKind,
  subjectId: string,
): StoredRequest | undefined {
  const sql = `${SELECT_OPEN} AND kind = :kind AND subjectId = :subjectId`;
  return database.get(sql, { firmId, kind, subjectId });
}

export function listOpenRows({ database, firmId }: FirmContext): StoredRequest[] {
  return database.all(SELECT_OPEN, { firmId });
}

export function listRequests(
  { database, firmId }: FirmContext,
  { cursor }: PageQuery,
): Page<StoredRequest> {
  const where = allOf('firmId = :firmId', cursor && '(sortKey, id) > (:cursorKey, :cursorId)');
  const rows = database.all<StoredRequest & { sortKey: string }>(
    `${SELECT_REQUESTS} WHERE ${where} ORDER BY sortKey, id ${PAGE_LIMIT}`,
    { firmId, ...cursorParameters(cursor) },
  );
  return toPage(rows, 'sortKey');
}

/** The requests of every firm whose next step has come. */
export function listDue(
  { database, clock }: Parts,
  status: 'received' | 'erased',
): StoredRequest[] {
  return database.all(`${SELECT_REQUESTS} WHERE status = :status AND nextStepAt <= :now`, {
    status,
    now: clock().toISOString(),
  });
}

export function saveRequest(
  { database, clock }: Parts,
  request: Omit<StoredRequest, 'changedAt' | 'failures'>,
): StoredRequest {
  return database.one(
    `INSERT INTO deletion_requests
       (id, firmId, kind, subjectId, status, requestedAt, eraseOn, dueOn, changedAt, nextStepAt)
     VALUES
       (:id, :firmId, :kind, :subjectId, :status, :requestedAt, :eraseOn, :dueOn, :now, :nextStepAt)
     ON CONFLICT (id) DO UPDATE SET status = :status, nextStepAt = :nextStepAt, failures = 0,
       changedAt = iif(status = :status, changedAt, :now)
     RETURNING *`,
    { ...request, now: clock().toISOString() },
  );
}

export function postponeRequest({ database, clock }: Parts, request: StoredRequest): void {
  database.run(
    `UPDATE deletion_requests SET failures = failures + 1, nextStepAt = :nextStepAt
     WHERE id = :id AND status = :status`,
    { ...request, nextStepAt: retryAt(clock(), request.failures) },
  );
}
