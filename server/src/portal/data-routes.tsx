import { DataPage } from './pages/DataPage.tsx';
import { DeletionPage } from './pages/DeletionPage.tsx';
import { dataPath } from './paths.ts';
import { rateLimit } from './rate-limit.ts';
import { clientOutlook } from '../deletion/outlooks.ts';
import { cancelRequest, findOpenRequest, requestClientDeletion } from '../deletion/requests.ts';
import { clientArchive } from '../exports/client-archive.ts';
import { sendArchive } from '../exports/send-archive.ts';
import type { Routes } from '../http/routes.ts';
import { sendPage } from '../pages/send-page.ts';

export function dataRoutes(routes: Routes): void {
  routes.get('/data', ({ visit }, reply) =>
    sendPage(reply, <DataPage visit={visit} outlook={clientOutlook(visit, visit.client.id)} />),
  );

  routes.get('/data/export', {
    config: { rateLimit },
    handler: ({ visit }, reply) => sendArchive(reply, visit, clientArchive(visit, visit.client.id)),
  });

  routes.get('/data/deletion', ({ visit }, reply) => {
    const outlook = clientOutlook(visit, visit.client.id);
    if (outlook.request) return reply.redirect(dataPath(visit.client.id), 303);
    return sendPage(reply, <DeletionPage visit={visit} outlook={outlook} />);
  });

  routes.post('/data/deletion', {
    config: { rateLimit },
    handler: ({ visit }, reply) => {
      requestClientDeletion(visit, visit.client.id);
      return reply.redirect(dataPath(visit.client.id), 303);
    },
  });

  routes.post('/data/withdrawal', ({ visit }, reply) => {
    const request = findOpenRequest(visit, 'client', visit.client.id);
    if (request) cancelRequest(visit, request);
    return reply.redirect(dataPath(visit.client.id), 303);
  });
}
