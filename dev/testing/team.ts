import { v7 as newId } from 'uuid';

import { accepted, signIn, visitor } from './people.ts';

export function invitationBody(fields = {}) {
  const email = `${newId()}@firm.example`;
  return { name: 'Noor Haddad', email, role: 'timekeeper', defaultRate: 18_000, ...fields };
}

export function inviteColleague(admin, fields = {}) {
  return accepted(admin.post('/users', invitationBody(fields)));
}

export function editMember(admin, { id }, changes) {
  return accepted(admin.patch(`/users/${id}`, changes));
}

export async function sharedLink(admin, { id }) {
  return (await accepted(admin.post(`/users/${id}/invite-link`))).url;
}

/** Sets a password on the link's page, and signs in with it. */
export async function joinBy(link, { email }) {
  const password = 'four plain words here';
  await accepted(visitor(link).post('', { password }));
  return signIn(new URL(link).origin, { email, password });
}

/** A further admin of the firm, signed in. */
export async function addAdmin(admin) {
  const invitee = await inviteColleague(admin, { role: 'admin' });
  return joinBy(await sharedLink(admin, invitee), invitee);
}
