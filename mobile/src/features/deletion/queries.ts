import {
  type DeletionRequest,
  deletionRequestSchema,
  type OwnOutlook,
  ownOutlookSchema,
} from '@feenote/domain/api/deletion';
import { pageOf } from '@feenote/domain/api/pages';
import type { UseQueryResult } from '@tanstack/react-query';

import { type OnlineList, useOnlineList } from '@/services/queries/useOnlineList';
import { useOnlineRecord } from '@/services/queries/useOnlineRecord';
import { useWatchedRecord } from '@/services/queries/useWatchedRecord';

import { awaitsAnswer } from './request-words';

export const REQUESTS_URL = '/deletion-requests';

const OWN_OUTLOOK_URL = '/me/deletion';

const requestsSchema = pageOf(deletionRequestSchema);

export function useRequests(): OnlineList<DeletionRequest> {
  return useOnlineList(REQUESTS_URL, deletionRequestSchema);
}

export function useOwnOutlook(): UseQueryResult<OwnOutlook> {
  return useOnlineRecord(OWN_OUTLOOK_URL, ownOutlookSchema);
}

/** The server counts entries for this answer, so an open firm is asked at most once an hour. */
export function useFirmClosingDay(): OwnOutlook['firmClosesOn'] | undefined {
  return useWatchedRecord(OWN_OUTLOOK_URL, ownOutlookSchema, {
    needsAttention: ({ firmClosesOn }) => firmClosesOn !== null,
    restMinutes: 60,
  })?.firmClosesOn;
}

/** Open requests come first, so the first page tells. */
export function useUnansweredRequests(): DeletionRequest[] {
  const page = useWatchedRecord(REQUESTS_URL, requestsSchema, {
    needsAttention: ({ items }) => items.some(awaitsAnswer),
  });
  return page?.items.filter(awaitsAnswer) ?? [];
}
