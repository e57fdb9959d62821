import { type Integration, integrationSchema } from '@feenote/domain/api/integrations';
import { type Page, pageOf } from '@feenote/domain/api/pages';
import type { UseQueryResult } from '@tanstack/react-query';

import { useOnlineRecord } from '@/services/queries/useOnlineRecord';
import { useWatchedRecord } from '@/services/queries/useWatchedRecord';

export const INTEGRATIONS_URL = '/integrations';

const integrationsSchema = pageOf(integrationSchema);

export function useIntegrations(): UseQueryResult<Page<Integration>> {
  return useOnlineRecord(INTEGRATIONS_URL, integrationsSchema);
}

export function useBrokenConnections(): Integration[] {
  const page = useWatchedRecord(INTEGRATIONS_URL, integrationsSchema, {
    needsAttention: ({ items }) => items.some(isBroken),
  });
  return page?.items.filter(isBroken) ?? [];
}

/** A first try at connecting can fail too, but then nothing depends on it yet. */
export function isBroken({ status, provider }: Integration): boolean {
  return status === 'error' && provider !== null;
}
