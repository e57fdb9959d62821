import { type OwnOutlook, ownOutlookSchema } from '@feenote/domain/api/deletion';
import type { UseQueryResult } from '@tanstack/react-query';

import { useOnlineRecord } from '@/services/queries/useOnlineRecord';

export const REQUESTS_URL = '/deletion-requests';

export function useOwnOutlook(): UseQueryResult<OwnOutlook> {
  return useOnlineRecord('/me/deletion', ownOutlookSchema);
}
