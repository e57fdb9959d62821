import { portalOriginsSchema } from '@feenote/domain/api/portal';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAppServices } from '@/services/app-services';

export function usePortalOrigins(): UseQueryResult<{ origins: string[] }> {
  const { api, queries } = useAppServices().visitor;
  const url = '/portal/origins';
  return useQuery(
    { queryKey: [url], queryFn: () => api.get(url, portalOriginsSchema), gcTime: 0 },
    queries,
  );
}
