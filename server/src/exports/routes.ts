import { exportLinkSchema } from '@feenote/domain/api/deletion';

import { clientArchive } from './client-archive.ts';
import { createExportLink } from './export-links.ts';
import { ownArchive } from './own-archive.ts';
import { sendArchive } from './send-archive.ts';
import { adminOnly } from '../accounts/guards.ts';
import { ARCHIVE } from '../http/answers.ts';
import { FILE_WORK } from '../http/rate-limits.ts';
import { idParams, type Routes } from '../http/routes.ts';

export function exportRoutes(routes: Routes): void {
  routes.get('/me/export', {
    config: FILE_WORK,
    schema: { summary: 'Download your own data', response: ARCHIVE },
    handler: ({ caller }, reply) => sendArchive(reply, caller, ownArchive(caller)),
  });

  routes.get('/clients/:id/export', {
    onRequest: adminOnly,
    config: FILE_WORK,
    schema: { summary: 'Download a client’s data', params: idParams, response: ARCHIVE },
    handler: ({ caller, params }, reply) =>
      sendArchive(reply, caller, clientArchive(caller, params.id)),
  });

  routes.post('/firm/export-link', {
    onRequest: adminOnly,
    schema: {
      summary: 'Make a short-lived link that downloads the firm’s data',
      response: { 200: exportLinkSchema },
    },
    handler: ({ caller }) => ({ url: createExportLink(caller, caller.sessionId) }),
  });
}
