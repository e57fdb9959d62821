import {
  passwordChangeSchema,
  profileChangesSchema,
  userSchema,
} from '@feenote/domain/api/accounts';
import { firstStepsSchema } from '@feenote/domain/api/first-steps';

import { editProfile } from './edit-profile.ts';
import { listFirstSteps } from './first-steps.ts';
import { adminOnly } from './guards.ts';
import { changePassword } from './passwords.ts';
import { teamRoutes } from './team/routes.ts';
import { NO_CONTENT } from '../http/answers.ts';
import type { Routes } from '../http/routes.ts';

export function accountRoutes(routes: Routes): void {
  routes.get('/me', {
    schema: { summary: 'Read your own account', response: { 200: userSchema } },
    handler: ({ caller }) => caller.user,
  });

  routes.patch('/me', {
    schema: {
      summary: 'Change your profile',
      description: 'Only an admin can change `defaultRate`.',
      body: profileChangesSchema,
      response: { 200: userSchema },
    },
    handler: ({ caller, body }) => editProfile(caller, body),
  });

  routes.post('/me/password', {
    schema: {
      summary: 'Change your password, and end your other sessions',
      body: passwordChangeSchema,
      response: NO_CONTENT,
    },
    handler: async ({ caller, body }, reply) => {
      await changePassword(caller, body);
      return reply.code(204).send();
    },
  });

  routes.get('/me/first-steps', {
    onRequest: adminOnly,
    schema: {
      summary: 'List the steps left before the firm’s first invoice',
      response: { 200: firstStepsSchema },
    },
    handler: ({ caller }) => listFirstSteps(caller),
  });

  teamRoutes(routes);
}
