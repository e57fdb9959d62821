import { openClientLink } from './links.ts';
import { ClientPage } from './pages/ClientPage.tsx';
import { clientPath } from './paths.ts';
import type { Parts } from '../context.ts';
import { clientOutlook } from '../deletion/outlooks.ts';
import { cancelOpenRequest, requestClientDeletion } from '../deletion/requests.ts';
import { clientArchive } from '../exports/client-archive.ts';
import { sendArchive } from '../exports/send-archive.ts';
import { ARCHIVE, HTML_PAGE, REDIRECT } from '../http/answers.ts';
import { notAllowed } from '../http/refusal.ts';
import { idParams, type Routes } from '../http/routes.ts';
import { tokenQuery } from '../pages/sealed-links.ts';
import { sendPage } from '../pages/send-page.ts';

const linkSchema = { params: idParams, querystring: tokenQuery };

export function clientRoutes(routes: Routes, parts: Parts): void {
  routes.get('/clients/:id/confirm', {
    schema: {
      summary: 'Show a client what deletion erases and keeps',
      ...linkSchema,
      response: HTML_PAGE,
    },
    handler: ({ params, query }, reply) => {
      const context = openClientLink(parts, query.token, params.id);
      const outlook = clientOutlook(context, params.id);
      return sendPage(reply, <ClientPage context={context} outlook={outlook} />);
    },
  });

  routes.post('/clients/:id/confirm', {
    schema: {
      summary: 'Ask the firm to delete a client’s data',
      ...linkSchema,
      response: REDIRECT,
    },
    handler: ({ params, query }, reply) => {
      requestClientDeletion(openClientLink(parts, query.token, params.id), params.id);
      return reply.redirect(clientPath('confirm', query.token, params.id), 303);
    },
  });

  routes.post('/clients/:id/cancel', {
    schema: { summary: 'Withdraw a client’s deletion request', ...linkSchema, response: REDIRECT },
    handler: ({ params, query }, reply) => {
      const context = openClientLink(parts, query.token, params.id);
      cancelOpenRequest(context, 'client', params.id);
      return reply.redirect(clientPath('confirm', query.token, params.id), 303);
    },
  });

  routes.get('/clients/:id/export', {
    schema: {
      summary: 'Download the data of a client who has portal access',
      ...linkSchema,
      response: ARCHIVE,
    },
    handler: ({ params, query }, reply) => {
      const context = openClientLink(parts, query.token, params.id);
      // Only an invite to the portal shows that the firm trusts this address with its invoices.
      if (!context.client.portalEnabled) throw notAllowed('Ask the firm for a copy of your data.');
      return sendArchive(reply, context, clientArchive(context, params.id));
    },
  });
}
