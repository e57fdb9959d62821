import type { NewUser, User } from '@feenote/domain/api/accounts';

import { logActivity } from '../activity/queries.ts';
import type { FirmContext } from '../context.ts';
import { insertUser, isEmailTaken } from './queries.ts';
import { newId } from '../database/ids.ts';
import { brokenRule } from '../http/refusal.ts';
import { stampEdit } from '../sync/versions.ts';

/** The new user cannot sign in until they set a password through a link. */
export function addUser(context: FirmContext, fields: NewUser, id = newId()): User {
  return context.database.transaction(() => {
    requireFreeEmail(context, fields.email);
    const user = { ...fields, id, firmId: context.firmId, active: true };
    insertUser(context, user);
    stampEdit(context, 'user', user.id);
    logActivity(context, 'created', 'user', user.id);
    return user;
  });
}

export function requireFreeEmail(context: FirmContext, email: string): void {
  if (isEmailTaken(context, email)) {
    throw brokenRule('email', 'That address already has an account.');
  }
}
