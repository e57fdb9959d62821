import type { ProfileChanges, User } from '@feenote/domain/api/accounts';

import { logActivity } from '../activity/queries.ts';
import type { UserContext } from '../context.ts';
import { updateUser } from './queries.ts';
import { notAllowed } from '../http/refusal.ts';
import { stampEdit } from '../sync/versions.ts';

export function editProfile(context: UserContext, changes: ProfileChanges): User {
  const user = { ...context.user, ...changes };
  if (user.role !== 'admin' && user.defaultRate !== context.user.defaultRate) {
    throw notAllowed('Only an admin can change a rate.');
  }
  context.database.transaction(() => {
    updateUser(context, user);
    stampEdit(context, 'user', user.id);
    logActivity(context, 'updated', 'user', user.id);
  });
  return user;
}
