import { type Invitation, INVITE_DAYS, type Member, type User } from '@feenote/domain/api/accounts';

import { getMember } from './queries.ts';
import { saveMember } from './save-member.ts';
import { logActivity } from '../../activity/queries.ts';
import type { UserContext } from '../../context.ts';
import { newId } from '../../database/ids.ts';
import { getFirm } from '../../firm/queries.ts';
import { wrongState } from '../../http/refusal.ts';
import { queueMail } from '../../mail/queue.ts';
import { findVersion } from '../../sync/versions.ts';
import { addUser } from '../add-user.ts';
import { countAttempt } from '../password-attempts.ts';
import { createPasswordLink } from '../password-links.ts';

export function inviteMember(
  context: UserContext,
  { id = newId(), ...fields }: Invitation,
): Member {
  return context.database.transaction(() => {
    const isNew = findVersion(context, 'user', id) === null;
    if (isNew) {
      const user = addUser(context, fields, id);
      saveMember(context, { ...getMember(context, id), ...fields });
      mailInvitation(context, user);
    }
    return getMember(context, id);
  });
}

export function resendInvitation(context: UserContext, id: string): void {
  context.database.transaction(() => {
    mailInvitation(context, getInvitee(context, id));
    logActivity(context, 'invited', 'user', id);
  });
}

/** A link for the admin to pass on, where mail does not get through. */
export function shareInvitation(context: UserContext, id: string): string {
  return context.database.transaction(() => {
    const invitee = getInvitee(context, id);
    logActivity(context, 'invited', 'user', id);
    return createPasswordLink(context, invitee.id, { sharedById: context.user.id });
  });
}

export function mailInvitation(context: UserContext, { id, email }: User): void {
  countAttempt(context, email, 'invite');
  const firm = getFirm(context);
  const letter = {
    to: email,
    subject: `Join ${firm.name} on Feenote`,
    paragraphs: [
      `${context.user.name} has invited you to Feenote, where ${firm.name} keeps its time and expenses.`,
      `Set a password, then sign in to the Feenote app on your phone as ${email}.`,
    ],
    action: { label: 'Set your password', url: createPasswordLink(context, id) },
    footnote: `This link works once, within ${INVITE_DAYS} days. After that it offers you a new one.`,
  };
  queueMail(context, { userId: id }, letter);
}

/** A link sets the password, so one for a person who has joined would take over their account. */
function getInvitee(context: UserContext, id: string): Member {
  const member = getMember(context, id);
  if (member.hasJoined) {
    const message = `${member.name} has already joined, and can use “Forgot password” on Sign in.`;
    throw wrongState('already_joined', message);
  }
  if (!member.active) throw wrongState('deactivated', `Reactivate ${member.name} first.`);
  return member;
}
