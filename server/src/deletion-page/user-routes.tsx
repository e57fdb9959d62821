import { type LinkedUser, openUserLink } from './links.ts';
import { UserPage } from './pages/UserPage.tsx';
import { type Step, userPath } from './paths.ts';
import type { Parts } from '../context.ts';
import { ownOutlook } from '../deletion/outlooks.ts';
import {
  cancelRequest,
  findOpenRequest,
  requestFirmClosure,
  requestUserDeletion,
} from '../deletion/requests.ts';
import { firmArchive } from '../exports/firm-archive.ts';
import { ownArchive } from '../exports/own-archive.ts';
import { sendArchive } from '../exports/send-archive.ts';
import { notAllowed } from '../http/refusal.ts';
import type { Routes } from '../http/routes.ts';
import { tokenQuery } from '../pages/sealed-links.ts';
import { sendPage } from '../pages/send-page.ts';

const schema = { querystring: tokenQuery };

const ACTIONS = {
  confirm: requestUserDeletion,
  cancel: keepAccount,
  'close-firm': closeFirm,
  'keep-firm': keepFirm,
} satisfies Partial<Record<Step, (context: LinkedUser) => unknown>>;

export function userRoutes(routes: Routes, parts: Parts): void {
  // Mail scanners open links, so only sending a form changes anything.
  routes.get('/user/confirm', { schema }, ({ query }, reply) => {
    const context = openUserLink(parts, query.token);
    return sendPage(reply, <UserPage context={context} outlook={ownOutlook(context)} />);
  });

  for (const [step, act] of Object.entries(ACTIONS)) {
    routes.post(`/user/${step}`, { schema }, ({ query }, reply) => {
      act(openUserLink(parts, query.token));
      return reply.redirect(userPath('confirm', query.token), 303);
    });
  }

  routes.get('/user/export', { schema }, ({ query }, reply) => {
    const context = openUserLink(parts, query.token);
    return sendArchive(reply, context, ownArchive(context));
  });

  routes.get('/user/firm-export', { schema, exposeHeadRoute: false }, ({ query }, reply) => {
    const context = openUserLink(parts, query.token);
    requireAdmin(context);
    return sendArchive(reply, context, firmArchive(context));
  });
}

function keepAccount(context: LinkedUser): void {
  const request = findOpenRequest(context, 'user', context.user.id);
  if (request) cancelRequest(context, request);
}

/** No password is asked here, so only an admin who has no other way out may do it. */
function closeFirm(context: LinkedUser): void {
  requireAdmin(context);
  if (!ownOutlook(context).isLastAdmin) {
    throw notAllowed('The firm has another admin, so it can be closed only in the app.');
  }
  requestFirmClosure(context);
}

function keepFirm(context: LinkedUser): void {
  requireAdmin(context);
  const request = findOpenRequest(context, 'firm', context.firmId);
  if (request) cancelRequest(context, request);
}

function requireAdmin({ user }: LinkedUser): void {
  if (!user.active || user.role !== 'admin') throw notAllowed('Only an admin can do this.');
}
