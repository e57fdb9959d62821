import type { NewUser, User } from '@feenote/domain/api/accounts';

import { addUser } from '../accounts/add-user.ts';
import { logActivity } from '../activity/queries.ts';
import type { Parts } from '../context.ts';
import { insertFirm, type NewFirm } from './queries.ts';
import { newId } from '../database/ids.ts';
import { stampEdit } from '../sync/versions.ts';

/** Makes a firm, and returns its first admin. */
export function createFirm(parts: Parts, firm: NewFirm, admin: Omit<NewUser, 'role'>): User {
  const context = { ...parts, firmId: newId() };
  return parts.database.transaction(() => {
    insertFirm(context, firm);
    stampEdit(context, 'firm', context.firmId);
    logActivity(context, 'created', 'firm', context.firmId);
    return addUser(context, { ...admin, role: 'admin' });
  });
}
