import type { Activity } from '@feenote/domain/api/activity';

import type { FirmContext } from '../context.ts';

interface Audience {
  privateToId: string | null;
  sharedWithId: string | null;
}

const WHOLE_FIRM: Audience = { privateToId: null, sharedWithId: null };

const SELECT_AUDIENCE: Partial<Record<Activity['entityType'], string>> = {
  task: `SELECT iif(caseId IS NULL, userId, NULL) AS privateToId,
    iif(caseId IS NULL, nullif(assigneeId, userId), NULL) AS sharedWithId FROM tasks`,
  event: `SELECT iif(caseId IS NULL, userId, NULL) AS privateToId, NULL AS sharedWithId
    FROM events`,
};

// The first term lets SQLite use the partial index.
const OF_RECORD = `entityType IN ('task', 'event')
  AND entityId = :entityId AND entityType = :entityType AND firmId = :firmId`;

/** Who may see a record's activity from now on. Its earlier rows are brought into line. */
export function settleAudience(
  { database, firmId, user }: FirmContext,
  entityType: Activity['entityType'],
  entityId: string,
): Audience {
  const select = SELECT_AUDIENCE[entityType];
  if (!select) return WHOLE_FIRM;

  const key = { firmId, entityType, entityId };
  const audience = database.get<Audience>(
    `${select} WHERE firmId = :firmId AND id = :entityId`,
    key,
  );
  if (audience) {
    database.run(
      `UPDATE activity SET privateToId = :privateToId, sharedWithId = :sharedWithId
       WHERE ${OF_RECORD} AND (privateToId, sharedWithId) IS NOT (:privateToId, :sharedWithId)`,
      { ...key, ...audience },
    );
    return audience;
  }

  const beforeDeletion = database.get<Audience>(
    `SELECT privateToId, sharedWithId FROM activity WHERE ${OF_RECORD}`,
    key,
  );
  return beforeDeletion ?? { privateToId: user?.id ?? null, sharedWithId: null };
}
