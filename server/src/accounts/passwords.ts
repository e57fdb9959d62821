import type { Credentials, PasswordChange, User } from '@feenote/domain/api/accounts';
import { hash, verify } from '@node-rs/argon2';

import { logActivity } from '../activity/queries.ts';
import type { Parts, UserContext } from '../context.ts';
import { countAttempt, forgetAttempts } from './password-attempts.ts';
import { deletePasswordLinks, findPasswordLinkUser } from './password-links.ts';
import { findLogin, getUser, setPasswordHash } from './queries.ts';
import { endSessionsOf } from './sessions.ts';
import { brokenRule } from '../http/refusal.ts';

/** The person whom these credentials belong to. Attempts are throttled. */
export async function verifyCredentials(
  parts: Parts,
  { email, password }: Credentials,
): Promise<User | null> {
  countAttempt(parts, email);
  const login = findLogin(parts, email);
  if (!login) {
    // Takes as long as a real check, so that timing does not show which addresses have accounts.
    await hash(password);
    return null;
  }
  if (!(await verify(login.passwordHash, password))) return null;
  // The password can have been replaced during the wait.
  if (findLogin(parts, email)?.passwordHash !== login.passwordHash) return null;

  forgetAttempts(parts, email);
  return getUser({ ...parts, firmId: login.firmId }, login.userId);
}

export async function changePassword(
  context: UserContext & { sessionId: string },
  { currentPassword, newPassword }: PasswordChange,
): Promise<void> {
  const credentials = { email: context.user.email, password: currentPassword };
  if (!(await verifyCredentials(context, credentials))) {
    throw brokenRule('currentPassword', 'That is not your current password.');
  }
  replacePassword(context, await hash(newPassword), context.sessionId);
}

/** False if the link no longer works. */
export async function setPasswordByLink(
  parts: Parts,
  token: string,
  password: string,
): Promise<boolean> {
  const passwordHash = await hash(password);
  // Read after the wait, so that two forms sent together cannot both spend the link.
  const user = findPasswordLinkUser(parts, token);
  if (user) replacePassword({ ...parts, firmId: user.firmId, user }, passwordHash, null);
  return user !== null;
}

function replacePassword(
  context: UserContext,
  passwordHash: string,
  keptSessionId: string | null,
): void {
  const { user } = context;
  context.database.transaction(() => {
    setPasswordHash(context, user, passwordHash);
    endSessionsOf(context, user.id, keptSessionId);
    deletePasswordLinks(context, user.id);
    forgetAttempts(context, user.email);
    logActivity(context, 'updated', 'user', user.id);
  });
}
