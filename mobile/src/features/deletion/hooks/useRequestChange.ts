import type { DeletionOutlook, DeletionRequest } from '@feenote/domain/api/deletion';

import type { Api } from '@/services/api/api';
import { useOnlineChange } from '@/services/queries/useOnlineChange';
import { useAccount } from '@/services/session/useAccount';

/** Answers with the request that is open afterwards, if any. */
type Call = (api: Api) => Promise<DeletionRequest | null>;

/** Opens or closes a request, and shows the outcome even if the signal then fails. */
export function useRequestChange(subjectUrl: string): (call: Call) => Promise<void> {
  const { queries } = useAccount();
  const change = useOnlineChange();
  return (call) =>
    change(async (api) => {
      const request = await call(api);
      queries.setQueryData<DeletionOutlook>(
        [`${subjectUrl}/deletion`],
        (outlook) => outlook && { ...outlook, request },
      );
    });
}
