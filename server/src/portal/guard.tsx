import { z } from 'zod';

import { SignedOutPage } from './pages/SignedOutPage.tsx';
import { getPortalContext } from './queries.ts';
import { sentForm } from './sent-form.ts';
import { sessionCookie } from './session-cookie.ts';
import { createVisit, type Visit } from './visit.ts';
import { fingerprint } from '../accounts/secrets.ts';
import type { Parts } from '../context.ts';
import { getFirm } from '../firm/queries.ts';
import { notAllowed } from '../http/refusal.ts';
import type { Routes } from '../http/routes.ts';
import { sendPage } from '../pages/send-page.ts';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on the routes behind `requireClient`. */
    visit: Visit;
  }
}

export const clientParams = z.object({ clientId: z.string() });

/** Admits the client whom the address names, and only the forms that they were given. */
export function requireClient(routes: Routes, parts: Parts): void {
  routes.decorateRequest('visit');
  routes.addHook('preValidation', (request, reply, done) => {
    const { clientId } = clientParams.parse(request.params);
    const { formToken = '', body } = sentForm(request);
    const context = getPortalContext(parts, clientId);
    const sessionToken = sessionCookie(parts, clientId).read(request);
    if (!sessionToken) {
      const door = { firmName: getFirm(context).name, clientId };
      sendPage(reply.code(401), <SignedOutPage {...door} reason="signedOut" unsentText={body} />);
      return;
    }

    request.visit = createVisit(context, clientId, sessionToken);
    // Comparing fingerprints keeps the time taken from telling how much of a guess was right.
    const isOwnForm = fingerprint(formToken) === fingerprint(request.visit.formToken);
    if (request.method === 'POST' && !isOwnForm) {
      throw notAllowed('That page was out of date, so nothing was done. Please try again.');
    }
    done();
  });
}
