import {
  passwordChangeSchema,
  profileChangesSchema,
  userOrTeammateSchema,
  userSchema,
} from '@feenote/domain/api/accounts';
import { pageOf, pageQuerySchema } from '@feenote/domain/api/pages';

import { editProfile } from './edit-profile.ts';
import { changePassword } from './passwords.ts';
import { viewTeam } from './user-views.ts';
import type { Routes } from '../http/routes.ts';

export function accountRoutes(routes: Routes): void {
  routes.get('/me', {
    schema: { response: { 200: userSchema } },
    handler: ({ caller }) => caller.user,
  });

  routes.patch('/me', {
    schema: { body: profileChangesSchema, response: { 200: userSchema } },
    handler: ({ caller, body }) => editProfile(caller, body),
  });

  routes.post('/me/password', {
    schema: { body: passwordChangeSchema },
    handler: async ({ caller, body }, reply) => {
      await changePassword(caller, body);
      return reply.code(204).send();
    },
  });

  routes.get('/users', {
    schema: { querystring: pageQuerySchema, response: { 200: pageOf(userOrTeammateSchema) } },
    handler: ({ caller, query }) => viewTeam(caller, query),
  });
}
