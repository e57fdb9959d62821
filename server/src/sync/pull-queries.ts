import type { Day } from '@feenote/domain/days';

import type { UserContext } from '../context.ts';
import type { Version } from './versions.ts';

export interface PulledVersion extends Pick<Version, 'kind' | 'id' | 'updatedAt'> {
  isRecent: 0 | 1;
}

interface Stretch {
  since: number;
  until: number;
  deletesSince: number;
  oldestDay: Day;
  limit: number;
}

/** Where a person's changes come from. Each has an index in stamp order, which SQLite merges. */
const SOURCES = [
  'record_versions WHERE ownerId IS NULL',
  'record_versions WHERE ownerId = :userId',
  'record_shares WHERE audienceId = :firmId',
  'record_shares WHERE audienceId = :userId',
];

/** Whether a phone's copy, which reaches back to `:oldestDay`, can hold the record of `pulled`. */
const IS_RECENT = `CASE pulled.kind
  WHEN 'timeEntry' THEN
    EXISTS (SELECT 1 FROM time_entries WHERE id = pulled.id AND date >= :oldestDay)
  WHEN 'expense' THEN EXISTS (SELECT 1 FROM expenses WHERE id = pulled.id AND date >= :oldestDay)
  WHEN 'task' THEN ${hasRecentTask('id')}
  WHEN 'event' THEN ${hasRecentEvent('id')}
  WHEN 'case' THEN NOT EXISTS (SELECT 1 FROM cases WHERE id = pulled.id AND closedAt < :oldestDay)
    OR ${hasRecentTask('caseId')} OR ${hasRecentEvent('caseId')}
  ELSE 1 END`;

/** Of this person's changes only, so that it tells nothing of a colleague's private work. */
export function getLatestStamp({ database, firmId, user }: UserContext): number {
  const sql = `${selectPulled('updatedAt')} ORDER BY updatedAt DESC LIMIT 1`;
  return database.one<{ updatedAt: number }>(sql, { firmId, userId: user.id }).updatedAt;
}

/** The stamp that lies `count` of this person's changes after `since`, if there are that many. */
export function findStampAfter(
  { database, firmId, user }: UserContext,
  since: number,
  count: number,
): number | undefined {
  return database.get<{ updatedAt: number }>(
    `${selectPulled('updatedAt', 'updatedAt > :since')}
     ORDER BY updatedAt LIMIT 1 OFFSET ${count - 1}`,
    { firmId, userId: user.id, since },
  )?.updatedAt;
}

/** In stamp order. Up to `deletesSince`, it passes over what is gone or too old for a phone. */
export function listVersions(
  { database, firmId, user }: UserContext,
  { limit, ...stretch }: Stretch,
): PulledVersion[] {
  const pulled = selectPulled('updatedAt, kind, id', 'updatedAt > :since AND updatedAt <= :until');
  return database.all(
    `SELECT kind, id, updatedAt, ${IS_RECENT} AS isRecent
     FROM (${pulled} ORDER BY updatedAt, kind, id LIMIT -1) AS pulled
     WHERE updatedAt > :deletesSince OR isRecent
     ORDER BY updatedAt LIMIT ${limit}`,
    { ...stretch, firmId, userId: user.id },
  );
}

function selectPulled(columns: string, condition = 'true'): string {
  return SOURCES.map(
    (source) => `SELECT ${columns} FROM ${source} AND firmId = :firmId AND ${condition}`,
  ).join(' UNION ');
}

function hasRecentTask(key: 'id' | 'caseId'): string {
  return `EXISTS (SELECT 1 FROM tasks
    WHERE ${key} = pulled.id AND (done = 0 OR doneAt >= :oldestDay))`;
}

function hasRecentEvent(key: 'id' | 'caseId'): string {
  return `EXISTS (SELECT 1 FROM events WHERE ${key} = pulled.id AND end >= :oldestDay)`;
}
