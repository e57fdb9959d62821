import { newPasswordSchema } from '@feenote/domain/api/accounts';
import { emailSchema } from '@feenote/domain/api/text';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';

import type { Parts } from '../context.ts';
import { ForgotPasswordPage } from './ForgotPasswordPage.tsx';
import { mailResetLink } from './mail-reset-link.ts';
import { findPasswordLinkUser } from './password-links.ts';
import { setPasswordByLink } from './passwords.ts';
import { PasswordSavedPage } from './PasswordSavedPage.tsx';
import { ResetSentPage } from './ResetSentPage.tsx';
import { SetPasswordPage } from './SetPasswordPage.tsx';
import { getFirm } from '../firm/queries.ts';
import { HTML_PAGE } from '../http/answers.ts';
import type { Routes } from '../http/routes.ts';
import { sendPage } from '../pages/send-page.ts';

const params = z.object({ token: z.string() });

export function passwordPageRoutes(routes: Routes, parts: Parts): void {
  setPasswordRoutes(routes, parts);
  forgotPasswordRoutes(routes, parts);
}

function setPasswordRoutes(routes: Routes, parts: Parts): void {
  // Mail scanners open links, so only sending the form spends one.
  routes.get('/set-password/:token', {
    schema: { summary: 'Show the form that sets a password', params, response: HTML_PAGE },
    handler: (request, reply) => {
      const account = findAccount(parts, request.params.token);
      return account ? sendPage(reply, <SetPasswordPage {...account} />) : offerNewLink(reply);
    },
  });

  routes.post('/set-password/:token', {
    schema: {
      summary: 'Set a password, which spends the link',
      params,
      body: z.object({ password: z.string() }),
      response: HTML_PAGE,
    },
    handler: async (request, reply) => {
      const account = findAccount(parts, request.params.token);
      if (!account) return offerNewLink(reply);

      const password = newPasswordSchema.safeParse(request.body.password);
      if (!password.success) {
        const error = password.error.issues[0]?.message;
        return sendPage(reply.code(422), <SetPasswordPage {...account} error={error} />);
      }
      const isSet = await setPasswordByLink(parts, request.params.token, password.data);
      return isSet ? sendPage(reply, <PasswordSavedPage {...account} />) : offerNewLink(reply);
    },
  });
}

function forgotPasswordRoutes(routes: Routes, parts: Parts): void {
  routes.get('/forgot-password', {
    schema: { summary: 'Show the form that asks for a reset link', response: HTML_PAGE },
    handler: (_request, reply) => sendPage(reply, <ForgotPasswordPage />),
  });

  routes.post('/forgot-password', {
    schema: {
      summary: 'Mail a reset link, if the address has an account',
      body: z.object({ email: z.string() }),
      response: HTML_PAGE,
    },
    handler: async ({ body }, reply) => {
      const email = emailSchema.safeParse(body.email);
      if (!email.success) {
        const error = email.error.issues[0]?.message;
        return sendPage(reply.code(422), <ForgotPasswordPage email={body.email} error={error} />);
      }
      await mailResetLink(parts, email.data);
      return sendPage(reply, <ResetSentPage />);
    },
  });
}

function findAccount(parts: Parts, token: string): { firmName: string; email: string } | null {
  const user = findPasswordLinkUser(parts, token);
  return user && { firmName: getFirm({ ...parts, firmId: user.firmId }).name, email: user.email };
}

function offerNewLink(reply: FastifyReply): FastifyReply {
  return sendPage(
    reply.code(404),
    <ForgotPasswordPage title="This link has expired or was used" />,
  );
}
