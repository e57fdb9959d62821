import {
  type DeletionRequest,
  deletionRequestSchema,
  type OwnOutlook,
  ownOutlookSchema,
} from '@feenote/domain/api/deletion';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { type OnlineList, useOnlineList } from '@/services/queries/useOnlineList';
import { useOnlineRecord } from '@/services/queries/useOnlineRecord';
import { useAccount } from '@/services/session/useAccount';

export const REQUESTS_URL = '/deletion-requests';

const OWN_OUTLOOK_URL = '/me/deletion';
const HOUR_MS = 3_600_000;

export function useRequests(): OnlineList<DeletionRequest> {
  return useOnlineList(REQUESTS_URL, deletionRequestSchema);
}

export function useOwnOutlook(): UseQueryResult<OwnOutlook> {
  return useOnlineRecord(OWN_OUTLOOK_URL, ownOutlookSchema);
}

/** The server counts entries for this answer, so an open firm is asked at most once an hour. */
export function useFirmClosingDay(): OwnOutlook['firmClosesOn'] | undefined {
  const { api } = useAccount();
  return useQuery<OwnOutlook>({
    queryKey: [OWN_OUTLOOK_URL],
    queryFn: () => api.get(OWN_OUTLOOK_URL, ownOutlookSchema),
    enabled: ({ state }) =>
      Boolean(state.data?.firmClosesOn) || Date.now() - state.dataUpdatedAt > HOUR_MS,
  }).data?.firmClosesOn;
}
