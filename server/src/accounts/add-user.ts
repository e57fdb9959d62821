import type { NewUser, User } from '@feenote/domain/api/accounts';

import { logActivity } from '../activity/queries.ts';
import type { FirmContext } from '../context.ts';
import { insertUser, isEmailTaken } from './queries.ts';
import { newId } from '../database/ids.ts';
import { brokenRule } from '../http/refusal.ts';
import { stampEdit } from '../sync/versions.ts';

/** The new user cannot sign in until they set a password through a link. */
export function addUser(context: FirmContext, fields: NewUser): User {
  return context.database.transaction(() => {
    if (isEmailTaken(context, fields.email)) {
      throw brokenRule('email', 'That address already has an account.');
    }
    const user = { ...fields, id: newId(), firmId: context.firmId, active: true };
    insertUser(context, user);
    stampEdit(context, 'user', user.id);
    logActivity(context, 'created', 'user', user.id);
    return user;
  });
}
