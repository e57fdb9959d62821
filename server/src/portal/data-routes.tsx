import { DataPage } from './pages/DataPage.tsx';
import { DeletionPage } from './pages/DeletionPage.tsx';
import { dataPath } from './paths.ts';
import { rateLimit } from './rate-limit.ts';
import { clientOutlook } from '../deletion/outlooks.ts';
import { cancelOpenRequest, requestClientDeletion } from '../deletion/requests.ts';
import { clientArchive } from '../exports/client-archive.ts';
import { sendArchive } from '../exports/send-archive.ts';
import { ARCHIVE, HTML_PAGE, REDIRECT } from '../http/answers.ts';
import type { Routes } from '../http/routes.ts';
import { sendPage } from '../pages/send-page.ts';

export function dataRoutes(routes: Routes): void {
  routes.get('/data', {
    schema: { summary: 'Show the client’s choices about their data', response: HTML_PAGE },
    handler: ({ visit }, reply) =>
      sendPage(reply, <DataPage visit={visit} outlook={clientOutlook(visit, visit.client.id)} />),
  });

  routes.get('/data/export', {
    config: { rateLimit },
    schema: { summary: 'Download the client’s data', response: ARCHIVE },
    handler: ({ visit }, reply) => sendArchive(reply, visit, clientArchive(visit, visit.client.id)),
  });

  routes.get('/data/deletion', {
    schema: {
      summary: 'Show what deletion erases and keeps, or lead to the open request',
      response: { ...HTML_PAGE, ...REDIRECT },
    },
    handler: ({ visit }, reply) => {
      const outlook = clientOutlook(visit, visit.client.id);
      if (outlook.request) return reply.redirect(dataPath(visit.client.id), 303);
      return sendPage(reply, <DeletionPage visit={visit} outlook={outlook} />);
    },
  });

  routes.post('/data/deletion', {
    config: { rateLimit },
    schema: { summary: 'Ask the firm to delete the client’s data', response: REDIRECT },
    handler: ({ visit }, reply) => {
      requestClientDeletion(visit, visit.client.id);
      return reply.redirect(dataPath(visit.client.id), 303);
    },
  });

  routes.post('/data/withdrawal', {
    schema: { summary: 'Withdraw the client’s deletion request', response: REDIRECT },
    handler: ({ visit }, reply) => {
      cancelOpenRequest(visit, 'client', visit.client.id);
      return reply.redirect(dataPath(visit.client.id), 303);
    },
  });
}
