import { parseArgs } from 'node:util';

import { newUserSchema } from '@feenote/domain/api/accounts';
import { firmFieldsSchema } from '@feenote/domain/api/firm';
import { z } from 'zod';

import { createPasswordLink } from './accounts/password-links.ts';
import { isEmailTaken } from './accounts/queries.ts';
import { shareDataFolder } from './backups/locks.ts';
import { createFirm } from './firm/create-firm.ts';
import { orExit } from './operator-error.ts';
import { openRealParts } from './real-parts.ts';
import { parseOrExit, readSettings } from './settings.ts';

const settings = readSettings();
const lock = await orExit(() => shareDataFolder(settings.DATA_DIR));
const parts = openRealParts(settings);

const optionsSchema = z.strictObject({
  name: firmFieldsSchema.shape.name,
  currency: firmFieldsSchema.shape.currency,
  'time-zone': firmFieldsSchema.shape.timeZone,
  'admin-name': newUserSchema.shape.name,
  'admin-email': newUserSchema.shape.email.refine(
    (email) => !isEmailTaken(parts, email),
    'That address already has an account.',
  ),
});

const { values } = parseArgs({
  // The schema names a mistyped option, where parseArgs would throw.
  strict: false,
  options: {
    name: { type: 'string', default: '' },
    currency: { type: 'string', default: 'USD' },
    'time-zone': { type: 'string', default: '' },
    'admin-name': { type: 'string', default: '' },
    'admin-email': { type: 'string', default: '' },
  },
});
const options = parseOrExit(optionsSchema, values);

const admin = createFirm(
  parts,
  { name: options.name, currency: options.currency, timeZone: options['time-zone'] },
  { name: options['admin-name'], email: options['admin-email'], defaultRate: 0 },
);
console.log(`Created ${options.name}. ${admin.name} sets a password at:`);
console.log(createPasswordLink(parts, admin.id));
parts.database.close();
lock.release();
