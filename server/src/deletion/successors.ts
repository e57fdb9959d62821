import { getUser } from '../accounts/queries.ts';
import type { FirmContext } from '../context.ts';
import { wrongState } from '../http/refusal.ts';

/** Another active admin, who can sign in and has not asked to be deleted. */
export function findSuccessorId({ database, firmId }: FirmContext, userId: string): string | null {
  const successor = database.get<{ id: string }>(
    `SELECT id FROM users
     WHERE firmId = :firmId AND id <> :userId AND role = 'admin' AND active = 1
       AND passwordHash IS NOT NULL AND NOT EXISTS (
         SELECT 1 FROM deletion_requests
         WHERE subjectId = users.id AND kind = 'user' AND status = 'received')`,
    { firmId, userId },
  );
  return successor?.id ?? null;
}

export function requireSuccessor(context: FirmContext, userId: string): void {
  if (findSuccessorId(context, userId)) return;
  throw wrongState(
    'last_admin',
    'The firm needs an admin who can sign in and is staying. Make someone else an admin first.',
  );
}

export function checkMayLeave(context: FirmContext, userId: string): void {
  if (getUser(context, userId).role === 'admin') requireSuccessor(context, userId);
}
