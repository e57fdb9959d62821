import type { User } from '@feenote/domain/api/accounts';
import { setPasswordHash } from '@feenote/server/accounts/queries';
import type { Parts } from '@feenote/server/context';
import { hashSync } from '@node-rs/argon2';

export const TEST_PASSWORD = 'feenote-demo';

// The password is public and every test signs in with it, so its hash is the cheapest to check.
const LEAST_COST = { memoryCost: 8, timeCost: 1 };

export const DEMO_EMAILS = {
  admin: 'dana@whitlockhale.example',
  timekeeper: 'omar@whitlockhale.example',
};

export interface TestLogin {
  id: string;
  email: string;
  password: string;
}

export function giveTestLogin(parts: Parts, user: User): TestLogin {
  setPasswordHash(parts, user, hashSync(TEST_PASSWORD, LEAST_COST));
  return { id: user.id, email: user.email, password: TEST_PASSWORD };
}
