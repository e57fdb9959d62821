import { invoiceSchema } from '@feenote/domain/api/invoices';
import { ledesGapsSchema, lineCodesSchema } from '@feenote/domain/api/ledes';

import { findGaps } from './gaps.ts';
import { setLineCodes } from './set-line-codes.ts';
import { getLedesSource } from './source.ts';
import { adminOnly } from '../accounts/guards.ts';
import { idParams, type Routes } from '../http/routes.ts';

export function ledesRoutes(routes: Routes): void {
  routes.get('/invoices/:id/ledes-gaps', {
    onRequest: adminOnly,
    schema: { params: idParams, response: { 200: ledesGapsSchema } },
    handler: async ({ caller, params }) => findGaps(await getLedesSource(caller, params.id)),
  });

  routes.patch('/invoices/:id/line-codes', {
    onRequest: adminOnly,
    schema: { params: idParams, body: lineCodesSchema, response: { 200: invoiceSchema } },
    handler: ({ caller, params, body }) => setLineCodes(caller, params.id, body),
  });
}
