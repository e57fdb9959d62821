import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';

import { clientParams } from './guard.tsx';
import { mailFreshLink } from './invite-client.ts';
import { getLink, type PortalLink } from './links.ts';
import { InvitePage } from './pages/InvitePage.tsx';
import { LinkSentPage } from './pages/LinkSentPage.tsx';
import { SignedOutPage } from './pages/SignedOutPage.tsx';
import { freshLinkPath, invoicesPath, latestMessagePath } from './paths.ts';
import { getPortalContext } from './queries.ts';
import { sessionCookie } from './session-cookie.ts';
import { startSession } from './sessions.ts';
import { getClient } from '../clients/queries.ts';
import type { Parts } from '../context.ts';
import { getFirm } from '../firm/queries.ts';
import { HTML_PAGE, REDIRECT } from '../http/answers.ts';
import type { Routes } from '../http/routes.ts';
import { sendPage } from '../pages/send-page.ts';

/** The ways in, which need no session. */
export function entryRoutes(routes: Routes, parts: Parts): void {
  inviteRoutes(routes, parts);
  freshLinkRoutes(routes, parts);
}

function inviteRoutes(routes: Routes, parts: Parts): void {
  const params = z.object({ token: z.string() });

  routes.get('/invite/:token', {
    schema: {
      summary: 'Show an invitation, or lead a signed-in client to the portal',
      params,
      response: { ...HTML_PAGE, ...REDIRECT },
    },
    handler: (request, reply) => answerInvite(parts, request, reply),
  });

  routes.post('/invite/:token', {
    schema: { summary: 'Sign in to the portal, which spends the link', params, response: REDIRECT },
    handler: (request, reply) => answerInvite(parts, request, reply),
  });
}

function answerInvite(
  parts: Parts,
  request: FastifyRequest<{ Params: { token: string } }>,
  reply: FastifyReply,
): FastifyReply {
  const { token } = request.params;
  const link = getLink(parts, token);
  const context = getPortalContext(parts, link.clientId);
  const cookie = sessionCookie(parts, link.clientId);
  if (cookie.read(request)) return reply.redirect(landingOf(link), 303);

  const firmName = getFirm(context).name;
  if (!link.isUsable) {
    const page = <SignedOutPage firmName={firmName} clientId={link.clientId} reason="oldLink" />;
    return sendPage(reply.code(410), page);
  }
  // Mail scanners open links, so only sending the form spends one.
  if (request.method !== 'POST') {
    const { name } = getClient(context, link.clientId);
    return sendPage(reply, <InvitePage firmName={firmName} clientName={name} token={token} />);
  }
  cookie.set(reply, startSession(parts, link));
  return reply.redirect(landingOf(link), 303);
}

function freshLinkRoutes(routes: Routes, parts: Parts): void {
  routes.post('/:clientId/link', {
    schema: {
      summary: 'Mail the client a new link to the portal',
      params: clientParams,
      response: REDIRECT,
    },
    handler: ({ params }, reply) => {
      mailFreshLink(getPortalContext(parts, params.clientId), params.clientId);
      return reply.redirect(freshLinkPath(params.clientId), 303);
    },
  });

  routes.get('/:clientId/link', {
    schema: {
      summary: 'Say that a new link is on its way',
      params: clientParams,
      response: HTML_PAGE,
    },
    handler: ({ params }, reply) => {
      const { name } = getFirm(getPortalContext(parts, params.clientId));
      return sendPage(reply, <LinkSentPage firmName={name} />);
    },
  });
}

function landingOf({ clientId, purpose }: PortalLink): string {
  return purpose === 'notice' ? latestMessagePath(clientId) : invoicesPath(clientId);
}
