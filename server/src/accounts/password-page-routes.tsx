import { newPasswordSchema } from '@feenote/domain/api/accounts';
import { z } from 'zod';

import type { Parts } from '../context.ts';
import { getPasswordLinkUser } from './password-links.ts';
import { setPasswordByLink } from './passwords.ts';
import { PasswordSavedPage } from './PasswordSavedPage.tsx';
import { SetPasswordPage } from './SetPasswordPage.tsx';
import { getFirm } from '../firm/queries.ts';
import type { Routes } from '../http/routes.ts';
import { sendPage } from '../pages/send-page.ts';

const params = z.object({ token: z.string() });

export function passwordPageRoutes(routes: Routes, parts: Parts): void {
  function accountOf(token: string): { firmName: string; email: string } {
    const { firmId, email } = getPasswordLinkUser(parts, token);
    return { firmName: getFirm({ ...parts, firmId }).name, email };
  }

  // Mail scanners open links, so only sending the form spends one.
  routes.get('/set-password/:token', {
    schema: { params },
    handler: (request, reply) =>
      sendPage(reply, <SetPasswordPage {...accountOf(request.params.token)} />),
  });

  routes.post('/set-password/:token', {
    schema: { params, body: z.object({ password: z.string() }) },
    handler: async (request, reply) => {
      const account = accountOf(request.params.token);
      const password = newPasswordSchema.safeParse(request.body.password);
      if (!password.success) {
        const error = password.error.issues[0]?.message;
        return sendPage(reply.code(422), <SetPasswordPage {...account} error={error} />);
      }
      await setPasswordByLink(parts, request.params.token, password.data);
      return sendPage(reply, <PasswordSavedPage {...account} />);
    },
  });
}
