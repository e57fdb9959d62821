import { type Member, memberSchema } from '@feenote/domain/api/accounts';
import type { UseQueryResult } from '@tanstack/react-query';

import { type OnlineList, useOnlineList } from '@/services/queries/useOnlineList';
import { useOnlineRecord } from '@/services/queries/useOnlineRecord';

export function useTeam(search: string): OnlineList<Member> {
  return useOnlineList('/users', memberSchema, { search });
}

export function useMember(id: string): UseQueryResult<Member> {
  return useOnlineRecord(memberUrl(id), memberSchema);
}

export function memberUrl(id: string): string {
  return `/users/${encodeURIComponent(id)}`;
}
