import { invitationBody, inviteColleague } from '@feenote/dev/testing/team';

export const OPEN_ROUTES = ['GET /forgot-password', 'POST /forgot-password'];

const aboutInvitee = { role: 'admin', record: inviteColleague };

export const ROUTES = [
  { route: 'GET /me/first-steps', role: 'admin' },
  { route: 'GET /users', role: 'anyone' },
  { route: 'POST /users', role: 'admin', body: () => invitationBody(), logs: 'created user' },
  { ...aboutInvitee, route: 'GET /users/:id' },
  {
    ...aboutInvitee,
    route: 'PATCH /users/:id',
    body: () => invitationBody({ active: true }),
    logs: 'updated user',
  },
  { ...aboutInvitee, route: 'POST /users/:id/invite', logs: 'invited user' },
  { ...aboutInvitee, route: 'POST /users/:id/invite-link', logs: 'invited user' },
];
