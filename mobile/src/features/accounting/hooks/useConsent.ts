import {
  type BooksProviderId,
  CONSENT_RETURN_URL,
  consentSchema,
} from '@feenote/domain/api/accounting';

import { useDevice } from '@/device/useDevice';
import { useOnlineChange } from '@/services/queries/useOnlineChange';

import { ACCOUNTING_URL } from '../queries';

/** Opens the provider's consent page. Its answer goes to the server, and is read from there. */
export function useConsent(): (provider: BooksProviderId) => Promise<void> {
  const { openBrowserSheet } = useDevice();
  const change = useOnlineChange();
  return (provider) =>
    change(async (api) => {
      const consent = await api.post(`${ACCOUNTING_URL}/connect`, consentSchema, { provider });
      await openBrowserSheet(consent.authorizeUrl, CONSENT_RETURN_URL);
    });
}
