import type { Activity } from '@feenote/domain/api/activity';
import type { Page, PageQuery } from '@feenote/domain/api/pages';

import type { FirmContext, UserContext } from '../context.ts';
import { allOf } from '../database/conditions.ts';
import { newId } from '../database/ids.ts';
import { cursorParameters, PAGE_LIMIT, toPage } from '../database/paging.ts';

// Hidden even from the person who acted, once they are no longer an admin.
const ADMIN_MATTERS = `('invoice', 'payment', 'message', 'integration')`;

/** Stores ids alone, so that erasing a person or a client leaves no name behind here. */
export function logActivity(
  { database, clock, firmId, user }: FirmContext,
  action: Activity['action'],
  entityType: Activity['entityType'],
  entityId: string,
): void {
  const userId = user?.id ?? null;
  database.run(
    `INSERT INTO activity (id, firmId, userId, action, entityType, entityId, at)
     VALUES (:id, :firmId, :userId, :action, :entityType, :entityId, :at)`,
    { id: newId(), firmId, userId, action, entityType, entityId, at: clock().toISOString() },
  );
}

export function listActivity(
  { database, firmId, user }: UserContext,
  { cursor }: PageQuery,
): Page<Activity> {
  const where = allOf(
    'firmId = :firmId',
    user.role !== 'admin' && `userId = :userId AND entityType NOT IN ${ADMIN_MATTERS}`,
    cursor && '(at, id) < (:cursorKey, :cursorId)',
  );
  const rows = database.all<Activity>(
    `SELECT id, userId, action, entityType, entityId, at FROM activity
     WHERE ${where} ORDER BY at DESC, id DESC ${PAGE_LIMIT}`,
    { firmId, userId: user.id, ...cursorParameters(cursor) },
  );
  return toPage(rows, 'at');
}
