import type { User } from '@feenote/domain/api/accounts';

import type { FirmContext, Parts } from '../context.ts';
import { notFound } from '../http/refusal.ts';

type UserRow = Omit<User, 'active'> & { active: number };

interface Login {
  userId: string;
  firmId: string;
  passwordHash: string;
}

const SELECT_USERS = 'SELECT id, firmId, name, email, role, defaultRate, active FROM users';

export function findUser({ database, firmId }: FirmContext, id: string): User | null {
  const row = database.get<UserRow>(`${SELECT_USERS} WHERE firmId = :firmId AND id = :id`, {
    firmId,
    id,
  });
  return row ? toUser(row) : null;
}

export function getUser(context: FirmContext, id: string): User {
  const user = findUser(context, id);
  if (!user) throw notFound('person');
  return user;
}

/** Leaves out those who are only invited, since their address may be mistyped. */
export function listActiveAdmins({ database, firmId }: FirmContext): User[] {
  const sql = `${SELECT_USERS}
    WHERE firmId = :firmId AND role = 'admin' AND active = 1 AND passwordHash IS NOT NULL`;
  return database.all<UserRow>(sql, { firmId }).map(toUser);
}

/** An address signs in to one firm, so this looks across all of them. */
export function findLogin({ database }: Parts, email: string): Login | undefined {
  return database.get<Login>(
    `SELECT id AS userId, firmId, passwordHash FROM users
     WHERE email = :email AND active = 1 AND passwordHash IS NOT NULL`,
    { email },
  );
}

export function findActiveUser({ database }: Parts, email: string): User | null {
  const sql = `${SELECT_USERS} WHERE email = :email AND active = 1`;
  const row = database.get<UserRow>(sql, { email });
  return row ? toUser(row) : null;
}

export function isEmailTaken({ database }: Parts, email: string): boolean {
  return database.exists('SELECT 1 FROM users WHERE email = :email', { email });
}

export function insertUser({ database }: Parts, user: User): void {
  database.run(
    `INSERT INTO users (id, firmId, name, email, role, defaultRate)
     VALUES (:id, :firmId, :name, :email, :role, :defaultRate)`,
    user,
  );
}

export function updateUser({ database }: Parts, user: User): void {
  database.run(
    'UPDATE users SET name = :name, defaultRate = :defaultRate WHERE firmId = :firmId AND id = :id',
    user,
  );
}

export function setPasswordHash({ database }: Parts, user: User, passwordHash: string): void {
  database.run(
    'UPDATE users SET passwordHash = :passwordHash WHERE firmId = :firmId AND id = :id',
    { ...user, passwordHash },
  );
}

export function isUserErased({ database }: FirmContext, id: string): boolean {
  return database.exists('SELECT 1 FROM users WHERE id = :id AND erasedAt IS NOT NULL', { id });
}

function toUser(row: UserRow): User {
  return { ...row, active: row.active === 1 };
}
