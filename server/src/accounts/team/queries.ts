import type { Member, User } from '@feenote/domain/api/accounts';
import type { Page, SearchQuery } from '@feenote/domain/api/pages';
import { searchable, searchWords } from '@feenote/domain/search';

import type { FirmContext, UserContext } from '../../context.ts';
import { allOf } from '../../database/conditions.ts';
import { cursorParameters, mapPage, PAGE_LIMIT, toPage } from '../../database/paging.ts';
import { notFound } from '../../http/refusal.ts';

type MemberRow = Omit<Member, 'active' | 'hasJoined'> & { active: number; hasJoined: number };

const SELECT_MEMBERS = `
  SELECT id, firmId, name, email, role, defaultRate, active, timekeeperId, timekeeperTitle,
    passwordHash IS NOT NULL AS hasJoined
  FROM users`;
const IS_ON_TEAM = 'firmId = :firmId AND erasedAt IS NULL';

export function getMember({ database, firmId }: FirmContext, id: string): Member {
  const sql = `${SELECT_MEMBERS} WHERE ${IS_ON_TEAM} AND id = :id`;
  const row = database.get<MemberRow>(sql, { firmId, id });
  if (!row) throw notFound('person');
  return toMember(row);
}

/** A team is small enough to search here, which spares storing each name a second time. */
export function listMembers(
  { database, firmId, user }: UserContext,
  { search, cursor }: SearchQuery,
): Page<Member> {
  const where = allOf(IS_ON_TEAM, cursor && '(name, id) > (:cursorKey, :cursorId)');
  const rows = database.all<MemberRow>(
    `${SELECT_MEMBERS} WHERE ${where} ORDER BY name, id ${search ? '' : PAGE_LIMIT}`,
    { firmId, ...cursorParameters(cursor) },
  );
  const matches = search ? searchRows(rows, search, user) : rows;
  return mapPage(toPage(matches, 'name'), toMember);
}

export function updateMember({ database, firmId }: FirmContext, member: Member): void {
  database.run(
    `UPDATE users
     SET name = :name, email = :email, role = :role, defaultRate = :defaultRate, active = :active,
       timekeeperId = :timekeeperId, timekeeperTitle = :timekeeperTitle
     WHERE firmId = :firmId AND id = :id`,
    { ...member, firmId, active: Number(member.active) },
  );
}

export function isTimekeeperIdTaken(
  { database, firmId }: FirmContext,
  { id, timekeeperId }: Member,
): boolean {
  return database.exists(
    'SELECT 1 FROM users WHERE firmId = :firmId AND timekeeperId = :timekeeperId AND id <> :id',
    { firmId, id, timekeeperId },
  );
}

export function deleteQueuedMail({ database, firmId }: FirmContext, userId: string): void {
  const sql = 'DELETE FROM mail_queue WHERE firmId = :firmId AND userId = :userId';
  database.run(sql, { firmId, userId });
}

/** Only an admin sees addresses, so only an admin's search looks at them. */
function searchRows(rows: MemberRow[], search: string, reader: User): MemberRow[] {
  const words = searchWords(search);
  return rows.filter(({ name, email }) => {
    const text = reader.role === 'admin' ? searchable(name, email) : searchable(name);
    return words.every((word) => text.includes(word));
  });
}

function toMember(row: MemberRow): Member {
  return { ...row, active: row.active === 1, hasJoined: row.hasJoined === 1 };
}
