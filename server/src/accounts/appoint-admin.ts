import type { User } from '@feenote/domain/api/accounts';

import { addUser } from './add-user.ts';
import { createPasswordLink } from './password-links.ts';
import { endSessionsOf } from './sessions.ts';
import { logActivity } from '../activity/queries.ts';
import type { FirmContext, Parts } from '../context.ts';
import { OperatorError } from '../operator-error.ts';
import { stampEdit } from '../sync/versions.ts';

interface Appointee {
  email: string;
  /** Needed only for someone who has no account. */
  name?: string;
}

/** The operator's way into a firm. Returns a link on which the admin sets a password. */
export function appointAdmin(parts: Parts, firmId: string, appointee: Appointee): string {
  const context = { ...parts, firmId };
  return parts.database.transaction(() => {
    const sql = 'SELECT id, firmId FROM users WHERE email = :email';
    const account = parts.database.get<Pick<User, 'id' | 'firmId'>>(sql, appointee);
    if (!account) return createPasswordLink(context, addAdmin(context, appointee).id);
    if (account.firmId !== firmId) {
      throw new OperatorError('That address has an account in another firm.');
    }
    promote(context, account.id);
    return createPasswordLink(context, account.id);
  });
}

function addAdmin(context: FirmContext, { name, email }: Appointee): User {
  if (!name) throw new OperatorError('That address has no account. To make one, add --name.');
  return addUser(context, { name, email, role: 'admin', defaultRate: 0 });
}

function promote(context: FirmContext, id: string): void {
  context.database.run(`UPDATE users SET role = 'admin', active = 1 WHERE id = :id`, { id });
  // Those of a deactivated person would come back to life.
  endSessionsOf(context, id, null);
  stampEdit(context, 'user', id);
  logActivity(context, 'updated', 'user', id);
}
