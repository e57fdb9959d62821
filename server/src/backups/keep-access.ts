import { hash } from '@node-rs/argon2';
import { difference, isEqual } from 'es-toolkit';

import { type Account, ACCOUNT_COLUMNS, type Portal, readAccess } from './read-access.ts';
import { newToken } from '../accounts/secrets.ts';
import type { FirmContext, Parts } from '../context.ts';
import { endPortalAccess } from '../portal/sessions.ts';
import { stampEdit } from '../sync/versions.ts';

/** Takes over the accounts and portals of later data, so that whoever was shut out stays out. */
export function keepAccess(parts: Parts, firmIds: string[], laterFolder: string): void {
  const { accounts, portals } = readAccess(laterFolder);
  parts.database.transaction(() => {
    for (const account of accounts.filter(({ firmId }) => firmIds.includes(firmId))) {
      keepAccount({ ...parts, firmId: account.firmId }, account);
    }
    for (const portal of portals) keepPortal({ ...parts, firmId: portal.firmId }, portal);
  });
}

/**
 * Where the replaced data cannot vouch for a firm's passwords, any may have been changed since
 * because it leaked. Ends them all, and returns the ids of those firms.
 */
export async function endDoubtfulPasswords(
  { database }: Parts,
  firmIds: string[],
  replacedFolder: string | null,
): Promise<string[]> {
  const accounts = replacedFolder ? readAccess(replacedFolder).accounts : [];
  const vouchedIds = accounts.map(({ firmId }) => firmId);
  const doubtfulIds = difference(firmIds, vouchedIds);
  // Not null, which would make them invitees, whose accounts an admin can take over.
  const passwordHash = await hash(newToken());
  database.run(
    `UPDATE users SET passwordHash = :passwordHash
     WHERE passwordHash IS NOT NULL AND firmId IN (SELECT value FROM json_each(:firmIds))`,
    { passwordHash, firmIds: JSON.stringify(doubtfulIds) },
  );
  return doubtfulIds;
}

function keepAccount(context: FirmContext, account: Account): void {
  const { database } = context;
  const restored = database.get(`SELECT ${ACCOUNT_COLUMNS} FROM users WHERE id = :id`, account);
  if (isEqual(restored, account)) return;

  freeUniqueFields(context, account);
  database.run(
    `INSERT INTO users (${ACCOUNT_COLUMNS})
     VALUES (:id, :firmId, :name, :email, :role, :defaultRate, :active, :passwordHash, :erasedAt,
       :timekeeperId, :timekeeperTitle)
     ON CONFLICT (id) DO UPDATE SET name = :name, email = :email, role = :role,
       defaultRate = :defaultRate, active = :active, passwordHash = :passwordHash,
       erasedAt = :erasedAt, timekeeperId = :timekeeperId, timekeeperTitle = :timekeeperTitle`,
    account,
  );
  stampEdit(context, 'user', account.id);
}

/** Whoever else has this address or ID in the backup was changed or erased since, which follows. */
function freeUniqueFields({ database }: FirmContext, account: Account): void {
  database.run(`UPDATE users SET email = id || '@erased.invalid' WHERE email = :email`, account);
  database.run(
    'UPDATE users SET timekeeperId = NULL WHERE firmId = :firmId AND timekeeperId = :timekeeperId',
    account,
  );
}

function keepPortal(context: FirmContext, portal: Portal): void {
  const hasChanged = context.database.exists(
    `UPDATE clients SET portalEnabled = :email IS NOT NULL, email = coalesce(:email, email)
     WHERE id = :clientId AND erasedAt IS NULL AND iif(portalEnabled, email, NULL) IS NOT :email
     RETURNING id`,
    portal,
  );
  if (hasChanged) endPortalAccess(context, portal.clientId);
}
