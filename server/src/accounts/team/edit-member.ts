import type { Member, MemberChanges } from '@feenote/domain/api/accounts';

import { mailInvitation } from './invitations.ts';
import { deleteQueuedMail, getMember } from './queries.ts';
import { saveMember } from './save-member.ts';
import { logActivity } from '../../activity/queries.ts';
import type { UserContext } from '../../context.ts';
import { requireSuccessor } from '../../deletion/successors.ts';
import { brokenRule } from '../../http/refusal.ts';
import { stampEdit } from '../../sync/versions.ts';
import { requireFreeEmail } from '../add-user.ts';
import { deletePasswordLinks } from '../password-links.ts';
import { endSessionsOf } from '../sessions.ts';

export function editMember(context: UserContext, id: string, changes: MemberChanges): Member {
  return context.database.transaction(() => {
    const saved = getMember(context, id);
    const member = { ...saved, ...changes };
    if (isActiveAdmin(saved) && !isActiveAdmin(member)) requireSuccessor(context, id);
    if (member.email !== saved.email) checkNewAddress(context, member);

    saveMember(context, member);
    if (member.email !== saved.email || member.active !== saved.active) renewLinks(context, member);
    // A deactivated person's sessions are refused, and must not come back to life with them.
    if (member.active && !saved.active) endSessionsOf(context, id, null);
    stampEdit(context, 'user', id);
    logActivity(context, 'updated', 'user', id);
    return member;
  });
}

function isActiveAdmin({ role, active, hasJoined }: Member): boolean {
  return role === 'admin' && active && hasJoined;
}

function checkNewAddress(context: UserContext, { email, hasJoined }: Member): void {
  // Otherwise an admin could have a colleague's "Forgot password" link sent to themselves.
  if (hasJoined) throw brokenRule('email', 'The address cannot change once a person has joined.');
  requireFreeEmail(context, email);
}

/** Ends every earlier link, and invites again a person who has yet to join. */
function renewLinks(context: UserContext, member: Member): void {
  deletePasswordLinks(context, member.id);
  if (member.hasJoined) return;
  deleteQueuedMail(context, member.id);
  if (member.active) mailInvitation(context, member);
}
