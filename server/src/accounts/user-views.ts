import type { Teammate, User } from '@feenote/domain/api/accounts';
import type { Page, PageQuery } from '@feenote/domain/api/pages';

import type { UserContext } from '../context.ts';
import { listUsers } from './queries.ts';
import { mapPage } from '../database/paging.ts';

/** The reader's own record whole, and of a colleague only the name. */
export function withoutColleagueDetails(reader: User, user: User): User | Teammate {
  return user.id === reader.id ? user : { id: user.id, name: user.name, active: user.active };
}

export function viewTeam(context: UserContext, query: PageQuery): Page<User | Teammate> {
  const page = listUsers(context, query);
  if (context.user.role === 'admin') return page;
  return mapPage(page, (user) => withoutColleagueDetails(context.user, user));
}
