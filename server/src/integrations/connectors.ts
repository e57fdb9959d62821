import type { IntegrationKind } from '@feenote/domain/api/integrations';

import { disconnectBooks } from '../accounting/connection/disconnect-books.ts';
import { syncBooksNow } from '../accounting/sync/run-sync.ts';
import type { Parts, UserContext } from '../context.ts';
import { disconnectStripe } from '../online-payments/disconnect-stripe.ts';
import { syncStripe } from '../online-payments/sync-stripe.ts';

/** What all kinds do alike. Connecting differs, so each kind has its own route for that. */
interface Connector {
  isInTestMode: (parts: Parts) => boolean;
  /** Reports the provider's failures in the integration's status, and does not throw them. */
  sync: (context: UserContext) => Promise<void>;
  disconnect: (context: UserContext) => Promise<void>;
}

export const CONNECTORS: Record<IntegrationKind, Connector> = {
  accounting: { isInTestMode: () => false, sync: syncBooksNow, disconnect: disconnectBooks },
  payments: {
    isInTestMode: (parts) => parts.stripe.testMode,
    sync: syncStripe,
    disconnect: disconnectStripe,
  },
};
