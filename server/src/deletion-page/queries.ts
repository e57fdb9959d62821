import type { FirmContext, Parts } from '../context.ts';

interface Account {
  userId: string;
  firmId: string;
  passwordHash: string | null;
}

export interface NamedClient {
  id: string;
  name: string;
}

/** Looks across all firms, and finds those who cannot sign in too. */
export function findAccount({ database }: Parts, email: string): Account | undefined {
  const sql = `SELECT id AS userId, firmId, passwordHash FROM users
    WHERE email = :email AND erasedAt IS NULL`;
  return database.get<Account>(sql, { email });
}

/** One client of each firm that has any at this address. */
export function listClientOfEachFirm(
  { database }: Parts,
  email: string,
): { firmId: string; clientId: string }[] {
  const sql =
    'SELECT firmId, min(id) AS clientId FROM clients WHERE email = :email GROUP BY firmId';
  return database.all(sql, { email });
}

export function listClientsAt({ database, firmId }: FirmContext, email: string): NamedClient[] {
  return database.all<NamedClient>(
    'SELECT id, name FROM clients WHERE email = :email AND firmId = :firmId ORDER BY name',
    { firmId, email },
  );
}
