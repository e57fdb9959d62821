import type { FirmContext, UserContext } from '../context.ts';

/** What decides who sees a task or an event. */
export interface AgendaItem {
  userId: string;
  caseId: string | null;
  assigneeId?: string;
}

/** On a case it is the whole firm's. With none it is private, from admins too. */
export function audienceOf({ firmId }: FirmContext, item: AgendaItem): string {
  return item.caseId ? firmId : (item.assigneeId ?? item.userId);
}

export function isSeenByCaller(context: UserContext, item: AgendaItem): boolean {
  const { firmId, user } = context;
  return item.userId === user.id || [firmId, user.id].includes(audienceOf(context, item));
}
