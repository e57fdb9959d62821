import { type FirstSteps, firstStepsSchema } from '@feenote/domain/api/first-steps';
import { useQuery } from '@tanstack/react-query';

import { useAccount } from '@/services/session/useAccount';

const FIRST_STEPS_URL = '/me/first-steps';

/** Read again after each change, but only until the firm has issued an invoice. */
export function useFirstSteps(): FirstSteps | undefined {
  const { api } = useAccount();
  return useQuery<FirstSteps>({
    queryKey: [FIRST_STEPS_URL],
    queryFn: () => api.get(FIRST_STEPS_URL, firstStepsSchema),
    enabled: ({ state }) => !state.data?.hasInvoiced,
  }).data;
}
