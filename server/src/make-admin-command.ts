import { parseArgs } from 'node:util';

import { newUserSchema } from '@feenote/domain/api/accounts';
import { z } from 'zod';

import { appointAdmin } from './accounts/appoint-admin.ts';
import { shareDataFolder } from './backups/locks.ts';
import { listFirms } from './firm/list-firms.ts';
import { orExit } from './operator-error.ts';
import { openRealParts } from './real-parts.ts';
import { parseOrExit, readSettings } from './settings.ts';

const settings = readSettings();
const lock = await orExit(() => shareDataFolder(settings.DATA_DIR));
const parts = openRealParts(settings);

const firms = listFirms(parts);
const firmIds = firms.map(({ id }) => id);
const firmLines = firms.map(({ id, name }) => `    ${id}  ${name}`);

const optionsSchema = z.strictObject({
  firm: z.enum(firmIds, ['Give the id of one of these firms:', ...firmLines].join('\n')),
  email: newUserSchema.shape.email,
  name: newUserSchema.shape.name.optional(),
});

const { values } = parseArgs({
  // The schema names a mistyped option, where parseArgs would throw.
  strict: false,
  options: {
    firm: { type: 'string' },
    email: { type: 'string', default: '' },
    name: { type: 'string' },
  },
});
const { firm, ...appointee } = parseOrExit(optionsSchema, values);

const link = await orExit(() => appointAdmin(parts, firm, appointee));
console.log(`${appointee.email} is an admin, and can set a password at:`);
console.log(link);
parts.database.close();
lock.release();
