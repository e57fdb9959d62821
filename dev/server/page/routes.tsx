import { notFound } from '@feenote/server/http/refusal';
import type { Routes } from '@feenote/server/http/routes';
import { sendDownload } from '@feenote/server/http/send-download';
import { sendPage } from '@feenote/server/pages/send-page';
import { z } from 'zod';

import { companyFormRoutes, fateFormRoutes } from './books-form-routes.ts';
import { consentPages } from './consent-pages.ts';
import { DevPage } from './DevPage.tsx';
import { stripeFormRoutes } from './stripe-form-routes.ts';
import { hostPages } from '../../../server/src/pages/host-pages.tsx';
import { clockMoveSchema } from '../clock.ts';
import type { DevControls } from '../dev-controls.ts';
import { checkoutRoutes } from '../stand-ins/stripe/checkout-routes.tsx';
import { switchChangesSchema } from '../switches.ts';

export function devPageRoutes(routes: Routes, { controls }: { controls: DevControls }): void {
  hostPages(routes);
  checkoutRoutes(routes, () => controls.stripe);
  stripeFormRoutes(routes, controls);
  consentPages(routes, controls);
  companyFormRoutes(routes, controls);
  fateFormRoutes(routes, controls);

  routes.get('/', (_request, reply) =>
    sendPage(
      reply,
      <DevPage
        positions={controls.switches.positions}
        now={controls.clock.now()}
        mail={controls.mailbox.received}
        stripe={controls.stripe}
        books={controls.books}
        fates={controls.fates}
      />,
    ),
  );

  routes.get('/page.css', (_request, reply) => reply.sendFile('page.css', import.meta.dirname));

  routes.get('/mail/:position', {
    schema: { params: z.object({ position: z.coerce.number() }) },
    handler: ({ params }, reply) => {
      const mail = controls.mailbox.received[params.position];
      if (!mail) throw notFound('mail');
      return reply.type('text/html; charset=utf-8').send(mail.html);
    },
  });

  routes.get('/mail/:position/:name', {
    schema: { params: z.object({ position: z.coerce.number(), name: z.string() }) },
    handler: ({ params: { position, name } }, reply) => {
      const file = controls.mailbox.received[position]?.attachments.find(
        ({ filename }) => filename === name,
      );
      if (!file) throw notFound('file');
      return sendDownload(reply, { name, type: file.contentType, bytes: file.content });
    },
  });

  routes.post('/forms/switches', {
    schema: { body: switchChangesSchema },
    handler: ({ body }, reply) => {
      controls.switches.change(body);
      return reply.redirect(body.expireTokens ? '/dev#expired' : '/dev#switches', 303);
    },
  });

  routes.post('/forms/clock', {
    schema: { body: clockMoveSchema },
    handler: async ({ body }, reply) => {
      controls.clock.advanceDays(body.advanceDays);
      await controls.runJobs();
      return reply.redirect('/dev#clock', 303);
    },
  });
}
