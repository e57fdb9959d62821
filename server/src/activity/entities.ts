import type { Activity, Entity } from '@feenote/domain/api/activity';

import type { UserContext } from '../context.ts';

interface Lookup {
  table: string;
  /** The column that names a record, if it has one. */
  name?: string;
  parent?: keyof typeof PARENT_NAMES;
  /** Who may read the record. Without it, whoever sees its activity. */
  isVisible?: string;
}

const PARENT_NAMES = { firm: 'name', client: 'name', case: 'title', invoice: 'number' };

const SELECT_SETTINGS = `SELECT NULL AS name, 'firm' AS parentType, id AS parentId,
  firms.name AS parentName FROM firms WHERE id = :firmId`;

const IS_OWN_OR_ADMIN = `(record.userId = :userId OR :role = 'admin')`;

const SELECT_ENTITY: Record<Activity['entityType'], string> = {
  firm: SELECT_SETTINGS,
  integration: SELECT_SETTINGS,
  user: selectRecord({ table: 'users', name: 'name', isVisible: 'record.erasedAt IS NULL' }),
  client: selectRecord({ table: 'clients', name: 'name' }),
  case: selectRecord({ table: 'cases', name: 'title', parent: 'client' }),
  invoice: selectRecord({ table: 'invoices', name: 'number', parent: 'client' }),
  payment: selectRecord({ table: 'payments', parent: 'invoice' }),
  message: selectRecord({ table: 'messages', parent: 'client' }),
  timeEntry: selectRecord({ table: 'time_entries', parent: 'case', isVisible: IS_OWN_OR_ADMIN }),
  expense: selectRecord({ table: 'expenses', parent: 'case', isVisible: IS_OWN_OR_ADMIN }),
  task: selectRecord({
    table: 'tasks',
    name: 'title',
    parent: 'case',
    isVisible: '(record.caseId IS NOT NULL OR :userId IN (record.userId, record.assigneeId))',
  }),
  event: selectRecord({
    table: 'events',
    name: 'title',
    parent: 'case',
    isVisible: '(record.caseId IS NOT NULL OR record.userId = :userId)',
  }),
  deletionRequest: `SELECT NULL AS name, kind AS parentType, subjectId AS parentId,
      coalesce((SELECT name FROM clients WHERE id = subjectId),
        (SELECT name FROM users WHERE id = subjectId AND erasedAt IS NULL),
        (SELECT name FROM firms WHERE id = subjectId)) AS parentName
    FROM deletion_requests WHERE firmId = :firmId AND id = :id`,
};

/** Null where the record is gone, or not this person's to read. */
export function findEntity(
  { database, firmId, user }: UserContext,
  entityType: Activity['entityType'],
  id: string,
): Entity | null {
  const parameters = { firmId, id, userId: user.id, role: user.role };
  return database.get<Entity>(SELECT_ENTITY[entityType], parameters) ?? null;
}

function selectRecord({ table, name, parent = 'firm', isVisible = 'TRUE' }: Lookup): string {
  return `SELECT ${name ? `record.${name}` : 'NULL'} AS name, '${parent}' AS parentType,
      parent.id AS parentId, parent.${PARENT_NAMES[parent]} AS parentName
    FROM ${table} AS record
    LEFT JOIN ${parent}s AS parent ON parent.id = record.${parent}Id
    WHERE record.firmId = :firmId AND record.id = :id AND ${isVisible}`;
}
