import path from 'node:path';

import type { User } from '@feenote/domain/api/accounts';
import { createPasswordLink } from '@feenote/server/accounts/password-links';
import { setPasswordByLink } from '@feenote/server/accounts/passwords';
import type { Parts } from '@feenote/server/context';

export const TEST_PASSWORD = 'feenote-demo';

export const DEMO_EMAILS = {
  admin: 'dana@whitlockhale.example',
  timekeeper: 'omar@whitlockhale.example',
};

export interface TestLogin {
  id: string;
  email: string;
  password: string;
}

export async function giveTestLogin(parts: Parts, { id, email }: User): Promise<TestLogin> {
  const token = path.posix.basename(createPasswordLink(parts, id));
  await setPasswordByLink(parts, token, TEST_PASSWORD);
  return { id, email, password: TEST_PASSWORD };
}
