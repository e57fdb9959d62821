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
import { NO_CONTENT } from '../../http/answers.ts';
import { idParams, type Routes } from '../../http/routes.ts';
import { adminOnly } from '../guards.ts';
import { viewTeam } from '../user-views.ts';

const NO_OPEN_INVITATION =
  'With no open invitation, it is a 409 `already_joined` or `deactivated`.';

export function teamRoutes(routes: Routes): void {
  routes.get('/users', {
    schema: {
      summary: 'List or search the team',
      description: 'A timekeeper gets and searches only colleagues’ names.',
      querystring: searchQuerySchema,
      response: { 200: pageOf(memberOrTeammateSchema) },
    },
    handler: ({ caller, query }) => viewTeam(caller, query),
  });

  routes.get('/users/:id', {
    onRequest: adminOnly,
    schema: {
      summary: 'Read a member of the team',
      params: idParams,
      response: { 200: memberSchema },
    },
    handler: ({ caller, params }) => getMember(caller, params.id),
  });

  routes.post('/users', {
    onRequest: adminOnly,
    schema: {
      summary: 'Add a colleague, and mail them an invitation',
      body: invitationSchema,
      response: { 200: memberSchema },
    },
    handler: ({ caller, body }) => inviteMember(caller, body),
  });

  routes.patch('/users/:id', {
    onRequest: adminOnly,
    schema: {
      summary: 'Change a member’s details or role, or deactivate them',
      params: idParams,
      body: memberChangesSchema,
      response: { 200: memberSchema },
    },
    handler: ({ caller, params, body }) => editMember(caller, params.id, body),
  });

  routes.post('/users/:id/invite', {
    onRequest: adminOnly,
    schema: {
      summary: 'Mail another invitation',
      description: NO_OPEN_INVITATION,
      params: idParams,
      response: NO_CONTENT,
    },
    handler: ({ caller, params }, reply) => {
      resendInvitation(caller, params.id);
      reply.code(204).send();
    },
  });

  routes.post('/users/:id/invite-link', {
    onRequest: adminOnly,
    schema: {
      summary: 'Make an invitation link to pass on yourself',
      description: NO_OPEN_INVITATION,
      params: idParams,
      response: { 200: inviteLinkSchema },
    },
    handler: ({ caller, params }) => ({ url: shareInvitation(caller, params.id) }),
  });
}
