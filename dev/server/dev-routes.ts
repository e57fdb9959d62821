import type { Routes } from '@feenote/server/http/routes';

import { clockMoveSchema } from './clock.ts';
import type { DevControls } from './dev-controls.ts';
import { createEmptyFirm } from './empty-firm.ts';
import { firmBooksRoutes } from './firm-books-routes.ts';
import { devPageRoutes } from './page/routes.tsx';
import { switchChangesSchema } from './switches.ts';

/** Puts the switches around the real routes, and adds everything under `/dev`. */
export function addDevRoutes(app: Routes, controls: DevControls): void {
  app.addHook('preHandler', (request) => controls.switches.actOn(request));
  showExpiryToPreview(app);

  app.post('/dev/firms', () => createEmptyFirm(controls.parts));
  firmBooksRoutes(app, controls);

  app.post('/dev/switches', {
    schema: { body: switchChangesSchema },
    handler: ({ body }) => {
      controls.switches.change(body);
      return controls.switches.positions;
    },
  });

  app.post('/dev/clock', {
    schema: { body: clockMoveSchema },
    handler: async ({ body }) => {
      controls.clock.advanceDays(body.advanceDays);
      await controls.runJobs();
      return { now: controls.clock.now() };
    },
  });

  app.get('/dev/mail', async () => {
    const { runJobs, mailbox } = controls;
    await runJobs();
    const items = mailbox.received.map(({ to, subject, text }) => ({ to, subject, text }));
    return { items, nextCursor: null };
  });

  app.register(devPageRoutes, { prefix: '/dev', controls });
}

/** A token is refused before CORS has its turn, which a browser would report as no connection. */
function showExpiryToPreview(app: Routes): void {
  app.addHook('onSend', (_request, reply, _payload, done) => {
    if (reply.statusCode === 401) reply.header('access-control-allow-origin', '*');
    done();
  });
}
