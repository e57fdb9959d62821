import type { Parts } from '@feenote/server/context';
import type { Routes } from '@feenote/server/http/routes';

import { clockMoveSchema } from './clock.ts';
import type { DevControls } from './dev-controls.ts';
import { createEmptyFirm } from './empty-firm.ts';
import { firmBooksRoutes } from './firm-books-routes.ts';
import { devPageRoutes } from './page/routes.tsx';
import { addSwitches, switchChangesSchema } from './switches.ts';

/** Puts the switches around the real routes, and adds everything under `/dev`. */
export function addDevRoutes(app: Routes, parts: Parts, controls: DevControls): void {
  const { clock, mailbox, books, runJobs } = controls;
  const switches = addSwitches(app, parts);
  showExpiryToPreview(app);

  app.post('/dev/firms', () => createEmptyFirm(parts));
  firmBooksRoutes(app, parts, books);

  app.post('/dev/switches', {
    schema: { body: switchChangesSchema },
    handler: ({ body }) => {
      switches.change(body);
      return switches.positions;
    },
  });

  app.post('/dev/clock', {
    schema: { body: clockMoveSchema },
    handler: async ({ body }) => {
      clock.advanceDays(body.advanceDays);
      await runJobs();
      return { now: clock.now() };
    },
  });

  app.get('/dev/mail', async () => {
    await runJobs();
    const items = mailbox.received.map(({ to, subject, text }) => ({ to, subject, text }));
    return { items, nextCursor: null };
  });

  app.register(devPageRoutes, { prefix: '/dev', switches, ...controls });
}

/** A token is refused before CORS has its turn, which a browser would report as no connection. */
function showExpiryToPreview(app: Routes): void {
  app.addHook('onSend', (_request, reply, _payload, done) => {
    if (reply.statusCode === 401) reply.header('access-control-allow-origin', '*');
    done();
  });
}
