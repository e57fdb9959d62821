import { randomBytes } from 'node:crypto';

import { addUser } from '@feenote/server/accounts/add-user';
import type { Parts } from '@feenote/server/context';
import { createFirm } from '@feenote/server/firm/create-firm';

import { giveTestLogin, type TestLogin } from './test-logins.ts';

export function createEmptyFirm(parts: Parts): { admin: TestLogin; timekeeper: TestLogin } {
  const domain = `firm-${randomBytes(4).toString('hex')}.example`;
  const admin = createFirm(
    parts,
    { name: 'Ashby & Tate LLP', currency: 'USD', timeZone: localTimeZone() },
    { name: 'Avery Ashby', email: `avery@${domain}`, defaultRate: 0 },
  );
  const timekeeper = addUser(
    { ...parts, firmId: admin.firmId, user: admin },
    { name: 'Toni Tate', email: `toni@${domain}`, role: 'timekeeper', defaultRate: 0 },
  );
  return {
    admin: giveTestLogin(parts, admin),
    timekeeper: giveTestLogin(parts, timekeeper),
  };
}

export function localTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}
