import type Sqlite from 'better-sqlite3';

import { tryReadingDatabaseIn } from './files.ts';

export interface Account {
  id: string;
  firmId: string;
}

export interface Portal {
  clientId: string;
  firmId: string;
  /** Who may enter. Null where the portal is off, or the client was deleted. */
  email: string | null;
}

interface Access {
  accounts: Account[];
  portals: Portal[];
}

export const ACCOUNT_COLUMNS = `id, firmId, name, email, role, defaultRate, active, passwordHash,
  erasedAt, timekeeperId, timekeeperTitle`;

const SELECT_PORTALS = `
  SELECT id AS clientId, record_versions.firmId, iif(portalEnabled, email, NULL) AS email
  FROM record_versions LEFT JOIN clients USING (id) WHERE kind = 'client'`;

const UNKNOWN: Access = { accounts: [], portals: [] };

/** Who may get in, by the database in this folder. Damage elsewhere in the file is no obstacle. */
export function readAccess(folder: string): Access {
  return tryReadingDatabaseIn(folder, selectAccess) ?? UNKNOWN;
}

function selectAccess(connection: Sqlite.Database): Access {
  const isSound = ['users', 'clients'].every(
    (table) => connection.pragma(`integrity_check(${table})`, { simple: true }) === 'ok',
  );
  if (!isSound) return UNKNOWN;
  return {
    accounts: connection.prepare<[], Account>(`SELECT ${ACCOUNT_COLUMNS} FROM users`).all(),
    portals: connection.prepare<[], Portal>(SELECT_PORTALS).all(),
  };
}
