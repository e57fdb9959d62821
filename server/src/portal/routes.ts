import { portalInviteSchema, portalOriginsSchema } from '@feenote/domain/api/portal';
import { uniq } from 'es-toolkit';

import { inviteClient } from './invite-client.ts';
import { adminOnly } from '../accounts/guards.ts';
import type { Parts } from '../context.ts';
import { idParams, type Routes } from '../http/routes.ts';

export function portalInviteRoutes(routes: Routes): void {
  routes.post('/clients/:id/portal-invite', {
    onRequest: adminOnly,
    schema: {
      summary: 'Mail a client a link to their portal, and return it',
      description: 'A client without an e-mail address is a 422.',
      params: idParams,
      response: { 200: portalInviteSchema },
    },
    handler: ({ caller, params }) => inviteClient(caller, params.id),
  });
}

export function portalOriginRoutes(routes: Routes, { publicUrl, stripe }: Parts): void {
  routes.get('/portal/origins', {
    schema: {
      summary: 'List the origins that the app’s web view may load',
      response: { 200: portalOriginsSchema },
    },
    handler: () => ({ origins: uniq([new URL(publicUrl).origin, stripe.checkoutOrigin]) }),
  });
}
