import type { Activity } from '@feenote/domain/api/activity';

import type { FirmContext } from '../context.ts';
import { settleAudience } from './audience.ts';
import { newId } from '../database/ids.ts';

/**
 * Call it after the change is written. It stores ids alone, so that erasing a person or a client
 * leaves no name behind here.
 */
export function logActivity(
  context: FirmContext,
  action: Activity['action'],
  entityType: Activity['entityType'],
  entityId: string,
): void {
  const { database, clock, firmId, user } = context;
  const row = { id: newId(), firmId, userId: user?.id ?? null, action, entityType, entityId };
  database.run(
    `INSERT INTO activity
       (id, firmId, userId, action, entityType, entityId, at, privateToId, sharedWithId)
     VALUES
       (:id, :firmId, :userId, :action, :entityType, :entityId, :at, :privateToId, :sharedWithId)`,
    { ...row, ...settleAudience(context, entityType, entityId), at: clock().toISOString() },
  );
}
