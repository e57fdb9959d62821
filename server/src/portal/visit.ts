import type { Client } from '@feenote/domain/api/clients';
import type { Firm } from '@feenote/domain/api/firm';

import { type PortalFormats, portalFormats } from './formats.ts';
import { fingerprint } from '../accounts/secrets.ts';
import { getClient } from '../clients/queries.ts';
import type { FirmContext } from '../context.ts';
import { getFirm } from '../firm/queries.ts';

/** Work for a client who is signed in to the portal. */
export interface Visit extends FirmContext {
  firm: Firm;
  client: Client;
  formats: PortalFormats;
  sessionToken: string;
  /** Every form carries this, which another site cannot know. */
  formToken: string;
}

export function createVisit(context: FirmContext, clientId: string, sessionToken: string): Visit {
  return {
    ...context,
    firm: getFirm(context),
    client: getClient(context, clientId),
    formats: portalFormats(context),
    sessionToken,
    formToken: fingerprint(`form ${sessionToken}`),
  };
}
