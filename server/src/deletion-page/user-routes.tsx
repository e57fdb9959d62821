import { type LinkedUser, openUserLink } from './links.ts';
import { UserPage } from './pages/UserPage.tsx';
import { type Step, userPath } from './paths.ts';
import type { Parts } from '../context.ts';
import { ownOutlook } from '../deletion/outlooks.ts';
import {
  cancelOpenRequest,
  requestFirmClosure,
  requestUserDeletion,
} from '../deletion/requests.ts';
import { firmArchive } from '../exports/firm-archive.ts';
import { ownArchive } from '../exports/own-archive.ts';
import { sendArchive } from '../exports/send-archive.ts';
import { ARCHIVE, HTML_PAGE, REDIRECT } from '../http/answers.ts';
import { notAllowed } from '../http/refusal.ts';
import type { Routes } from '../http/routes.ts';
import { tokenQuery } from '../pages/sealed-links.ts';
import { sendPage } from '../pages/send-page.ts';

const linkSchema = { querystring: tokenQuery };

interface Action {
  summary: string;
  act: (context: LinkedUser) => unknown;
}

const ACTIONS = {
  confirm: { summary: 'Ask to delete a member’s account', act: requestUserDeletion },
  cancel: { summary: 'Cancel the request to delete a member’s account', act: keepAccount },
  'close-firm': { summary: 'Ask to close the firm, as its last admin', act: closeFirm },
  'keep-firm': { summary: 'Cancel the request to close the firm, as an admin', act: keepFirm },
} satisfies Partial<Record<Step, Action>>;

export function userRoutes(routes: Routes, parts: Parts): void {
  // Mail scanners open links, so only sending a form changes anything.
  routes.get('/user/confirm', {
    schema: {
      summary: 'Show a member what deletion erases and keeps',
      ...linkSchema,
      response: HTML_PAGE,
    },
    handler: ({ query }, reply) => {
      const context = openUserLink(parts, query.token);
      return sendPage(reply, <UserPage context={context} outlook={ownOutlook(context)} />);
    },
  });

  for (const [step, { summary, act }] of Object.entries(ACTIONS)) {
    routes.post(`/user/${step}`, {
      schema: { summary, ...linkSchema, response: REDIRECT },
      handler: ({ query }, reply) => {
        act(openUserLink(parts, query.token));
        return reply.redirect(userPath('confirm', query.token), 303);
      },
    });
  }

  routes.get('/user/export', {
    schema: { summary: 'Download a member’s own data', ...linkSchema, response: ARCHIVE },
    handler: ({ query }, reply) => {
      const context = openUserLink(parts, query.token);
      return sendArchive(reply, context, ownArchive(context));
    },
  });

  routes.get('/user/firm-export', {
    exposeHeadRoute: false,
    schema: { summary: 'Download the firm’s data, as an admin', ...linkSchema, response: ARCHIVE },
    handler: ({ query }, reply) => {
      const context = openUserLink(parts, query.token);
      requireAdmin(context);
      return sendArchive(reply, context, firmArchive(context));
    },
  });
}

function keepAccount(context: LinkedUser): void {
  cancelOpenRequest(context, 'user', context.user.id);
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
  cancelOpenRequest(context, 'firm', context.firmId);
}

function requireAdmin({ user }: LinkedUser): void {
  if (!user.active || user.role !== 'admin') throw notAllowed('Only an admin can do this.');
}
