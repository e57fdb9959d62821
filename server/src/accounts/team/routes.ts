import {
  invitationSchema,
  inviteLinkSchema,
  memberChangesSchema,
  memberOrTeammateSchema,
  memberSchema,
} from '@feenote/domain/api/accounts';
import { pageOf, searchQuerySchema } from '@feenote/domain/api/pages';

import { editMember } from './edit-member.ts';
import { inviteMember, resendInvitation, shareInvitation } from './invitations.ts';
import { getMember } from './queries.ts';
import { idParams, type Routes } from '../../http/routes.ts';
import { adminOnly } from '../guards.ts';
import { viewTeam } from '../user-views.ts';

export function teamRoutes(routes: Routes): void {
  routes.get('/users', {
    schema: { querystring: searchQuerySchema, response: { 200: pageOf(memberOrTeammateSchema) } },
    handler: ({ caller, query }) => viewTeam(caller, query),
  });

  routes.get('/users/:id', {
    onRequest: adminOnly,
    schema: { params: idParams, response: { 200: memberSchema } },
    handler: ({ caller, params }) => getMember(caller, params.id),
  });

  routes.post('/users', {
    onRequest: adminOnly,
    schema: { body: invitationSchema, response: { 200: memberSchema } },
    handler: ({ caller, body }) => inviteMember(caller, body),
  });

  routes.patch('/users/:id', {
    onRequest: adminOnly,
    schema: { params: idParams, body: memberChangesSchema, response: { 200: memberSchema } },
    handler: ({ caller, params, body }) => editMember(caller, params.id, body),
  });

  routes.post('/users/:id/invite', {
    onRequest: adminOnly,
    schema: { params: idParams },
    handler: ({ caller, params }, reply) => {
      resendInvitation(caller, params.id);
      reply.code(204).send();
    },
  });

  routes.post('/users/:id/invite-link', {
    onRequest: adminOnly,
    schema: { params: idParams, response: { 200: inviteLinkSchema } },
    handler: ({ caller, params }) => ({ url: shareInvitation(caller, params.id) }),
  });
}
