import { type Integration, integrationSchema } from '@feenote/domain/api/integrations';
import { type Page, pageOf } from '@feenote/domain/api/pages';
import type { UseQueryResult } from '@tanstack/react-query';

import { useOnlineRecord } from '@/services/queries/useOnlineRecord';

export const INTEGRATIONS_URL = '/integrations';

const integrationsSchema = pageOf(integrationSchema);

export function useIntegrations(): UseQueryResult<Page<Integration>> {
  return useOnlineRecord(INTEGRATIONS_URL, integrationsSchema);
}
