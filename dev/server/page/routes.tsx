import type { Routes } from '@feenote/server/http/routes';
import { sendPage } from '@feenote/server/pages/send-page';

import { DevPage } from './DevPage.tsx';
import { hostPages } from '../../../server/src/pages/host-pages.tsx';
import { clockMoveSchema, type DevClock } from '../clock.ts';
import { switchChangesSchema, type Switches } from '../switches.ts';

interface Controls {
  switches: Switches;
  clock: DevClock;
}

export function devPageRoutes(routes: Routes, { switches, clock }: Controls): void {
  hostPages(routes);

  routes.get('/', (_request, reply) =>
    sendPage(reply, <DevPage positions={switches.positions} now={clock.now()} />),
  );

  routes.get('/page.css', (_request, reply) => reply.sendFile('page.css', import.meta.dirname));

  routes.post('/forms/switches', {
    schema: { body: switchChangesSchema },
    handler: ({ body }, reply) => {
      switches.change(body);
      return reply.redirect(body.expireTokens ? '/dev#expired' : '/dev#switches', 303);
    },
  });

  routes.post('/forms/clock', {
    schema: { body: clockMoveSchema },
    handler: ({ body }, reply) => {
      clock.advanceDays(body.advanceDays);
      return reply.redirect('/dev#clock', 303);
    },
  });
}
