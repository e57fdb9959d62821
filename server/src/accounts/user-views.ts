import type { Member, Teammate, User } from '@feenote/domain/api/accounts';
import type { Page, SearchQuery } from '@feenote/domain/api/pages';

import type { UserContext } from '../context.ts';
import { listMembers } from './team/queries.ts';
import { mapPage } from '../database/paging.ts';

/** The reader's own record whole, and of a colleague only the name. */
export function withoutColleagueDetails<Person extends User>(
  reader: User,
  user: Person,
): Person | Teammate {
  return user.id === reader.id ? user : { id: user.id, name: user.name, active: user.active };
}

export function viewTeam(context: UserContext, query: SearchQuery): Page<Member | Teammate> {
  const page = listMembers(context, query);
  if (context.user.role === 'admin') return page;
  return mapPage(page, (user) => withoutColleagueDetails(context.user, user));
}
