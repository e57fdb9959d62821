import type { ChangeResult } from '@feenote/domain/api/sync';

import type { UserContext } from '../context.ts';

export type Outcome = Pick<ChangeResult, 'outcome' | 'updatedAt' | 'message'>;

export function findOutcome(
  { database, user }: UserContext,
  changeId: string,
): Outcome | undefined {
  return database.get<Outcome>(
    `SELECT outcome, updatedAt, message FROM change_outcomes
     WHERE userId = :userId AND changeId = :changeId`,
    { userId: user.id, changeId },
  );
}

export function insertOutcome(
  { database, user }: UserContext,
  changeId: string,
  outcome: Outcome,
): void {
  database.run(
    `INSERT INTO change_outcomes (userId, changeId, outcome, updatedAt, message)
     VALUES (:userId, :changeId, :outcome, :updatedAt, :message)`,
    { ...outcome, userId: user.id, changeId },
  );
}
