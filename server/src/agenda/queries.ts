import type { FirmContext } from '../context.ts';

interface AgendaKey {
  kind: 'task' | 'event';
  id: string;
}

/** Tasks and events as one table, which is what "agenda" means here. */
export const AGENDA = `(
  SELECT 'task' AS kind, id, firmId, userId, caseId FROM tasks
  UNION ALL SELECT 'event', id, firmId, userId, caseId FROM events)`;

export function hasAgenda({ database }: FirmContext, caseId: string): boolean {
  return database.exists(`SELECT 1 FROM ${AGENDA} WHERE caseId = :caseId`, { caseId });
}

export function listPrivateAgenda({ database }: FirmContext, userId: string): AgendaKey[] {
  const sql = `SELECT kind, id FROM ${AGENDA} WHERE userId = :userId AND caseId IS NULL`;
  return database.all(sql, { userId });
}

export function listClientAgenda({ database, firmId }: FirmContext, clientId: string): AgendaKey[] {
  return database.all(
    `SELECT kind, id FROM ${AGENDA}
     WHERE caseId IN (SELECT id FROM cases WHERE firmId = :firmId AND clientId = :clientId)`,
    { firmId, clientId },
  );
}
