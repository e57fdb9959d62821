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
    schema: {
      summary: 'List what an invoice lacks for a LEDES file',
      description:
        '`missing` holds the ids of lines without a code. ' +
        'Each of `gaps` names a record, and the `field` to `PATCH` on it.',
      params: idParams,
      response: { 200: ledesGapsSchema },
    },
    handler: async ({ caller, params }) => findGaps(await getLedesSource(caller, params.id)),
  });

  routes.patch('/invoices/:id/line-codes', {
    onRequest: adminOnly,
    schema: {
      summary: 'Give each chosen line the LEDES codes that suit its kind',
      description:
        'Lines are saved 100 to a transaction, so if the call fails midway, repeat it. ' +
        'An edit, a void, an export or another coding of that invoice waits until it has ended.',
      params: idParams,
      body: lineCodesSchema,
      response: { 200: invoiceSchema },
    },
    handler: ({ caller, params, body }) => setLineCodes(caller, params.id, body),
  });
}
