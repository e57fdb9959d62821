import type { User } from '@feenote/domain/api/accounts';
import type { Activity } from '@feenote/domain/api/activity';
import type { Page, PageQuery } from '@feenote/domain/api/pages';

import type { UserContext } from '../context.ts';
import { findEntity } from './entities.ts';
import { allOf } from '../database/conditions.ts';
import { cursorParameters, mapPage, PAGE_LIMIT, toPage } from '../database/paging.ts';

type Row = Omit<Activity, 'entity'>;

// Hidden even from the person who acted, once they are no longer an admin.
const ADMIN_MATTERS = `('invoice', 'payment', 'message', 'integration')`;

const SELECT_ROWS = `SELECT id, userId, action, entityType, entityId, at,
  (SELECT name FROM users WHERE users.id = activity.userId) AS userName FROM activity`;

/** The parts of each role's feed, which share no row. Each is read in order from its own index. */
const PARTS: Record<User['role'], { index: string; where: string }[]> = {
  admin: [
    { index: 'activity_for_admins', where: 'privateToId IS NULL' },
    { index: 'activity_for_creator', where: 'privateToId = :userId' },
    { index: 'activity_for_assignee', where: 'sharedWithId = :userId' },
  ],
  timekeeper: [
    {
      index: 'activity_for_timekeeper',
      where: `userId = :userId AND entityType NOT IN ${ADMIN_MATTERS}
        AND (privateToId IS NULL OR :userId IN (privateToId, sharedWithId))`,
    },
  ],
};

export function listActivity(context: UserContext, { cursor }: PageQuery): Page<Activity> {
  const { database, firmId, user } = context;
  const inRange = allOf('firmId = :firmId', cursor && '(at, id) < (:cursorKey, :cursorId)');
  const selects = PARTS[user.role].map(
    ({ index, where }) => `${SELECT_ROWS} INDEXED BY ${index} WHERE ${allOf(inRange, where)}`,
  );
  const rows = database.all<Row>(
    `${selects.join(' UNION ALL ')} ORDER BY at DESC, id DESC ${PAGE_LIMIT}`,
    { firmId, userId: user.id, ...cursorParameters(cursor) },
  );
  return mapPage(toPage(rows, 'at'), (row) => ({
    ...row,
    entity: findEntity(context, row.entityType, row.entityId),
  }));
}
