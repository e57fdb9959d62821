import { openExportLink } from './export-links.ts';
import { firmArchive } from './firm-archive.ts';
import { sendArchive } from './send-archive.ts';
import type { Parts } from '../context.ts';
import { ARCHIVE } from '../http/answers.ts';
import type { Routes } from '../http/routes.ts';
import { tokenQuery } from '../pages/sealed-links.ts';

export function exportLinkRoutes(routes: Routes, parts: Parts): void {
  routes.get('/firm-export', {
    // A HEAD would build the whole zip only to drop it.
    exposeHeadRoute: false,
    schema: {
      summary: 'Download the firm’s data, by an admin’s export link',
      querystring: tokenQuery,
      response: ARCHIVE,
    },
    handler: ({ query }, reply) => {
      const context = openExportLink(parts, query.token);
      return sendArchive(reply, context, firmArchive(context));
    },
  });
}
