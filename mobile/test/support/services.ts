import { Session } from '@/services/session/session';

const sessions = [];
afterEach(() => sessions.splice(0).forEach((session) => session.close()));

/** The app's services without its screens, as they are after a launch. */
export async function startSession(phone) {
  const session = new Session(phone.device);
  sessions.push(session);
  await session.restore();
  return session;
}

/** Signs in on the phone, and waits for the first sync. */
export async function signInOn(phone, { email, password }) {
  const session = await startSession(phone);
  await session.signIn({ email, password });
  const { account } = session.state.getState();
  await account.sync.now();
  return { session, account };
}
