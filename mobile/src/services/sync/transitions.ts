import {
  type ChangeResult,
  type EditableKind,
  type FieldsByKind,
  matchesRecord,
} from '@feenote/domain/api/sync';

import {
  latestFields,
  type LocalRecord,
  type ServerCopy,
  serverRecord,
  type StoredChange,
  type WaitingEdit,
} from '@/storage/local-record';

// Each step of the sync protocol for one record, as a pure function.

type NewChange<Kind extends EditableKind> = Omit<StoredChange<Kind>, 'wasSent'>;

export function withEdit<Kind extends EditableKind>(
  local: LocalRecord<Kind>,
  opened: LocalRecord<Kind>,
  fields: FieldsByKind[Kind] | null,
  changeId: string,
): LocalRecord<Kind> {
  const isUnderWay = local.change?.wasSent && !local.setback;
  if (isUnderWay) return { ...local, waiting: { ...local.waiting, fields } };

  const neverLeftPhone = !local.server && !local.change?.wasSent;
  if (fields === null && neverLeftPhone) return withoutUnsent(local);

  // If this phone's own change was answered while the form was open, the form is not behind.
  const isFormCurrent = matchesRecord(latestFields(opened), latestFields(local));
  return withChange(local, { changeId, fields, base: baseOf(isFormCurrent ? local : opened) });
}

export function withResult<Kind extends EditableKind>(
  local: LocalRecord<Kind>,
  result: ChangeResult,
  nextChangeId: string,
): LocalRecord<Kind> {
  const { change, waiting } = local;
  if (change?.changeId !== result.changeId) return local;

  const { outcome, updatedAt, message } = result;
  const answered = withAnsweredCopy(local, result);

  if (waiting) {
    const base = outcome === 'saved' ? updatedAt : change.base;
    return withChange(answered, { changeId: nextChangeId, base, ...waiting });
  }
  if (outcome === 'saved') return withoutUnsent(answered);
  return { ...answered, setback: { outcome, message } };
}

/** Stores the server's copy beside any unsent work, and never over a newer copy. */
export function withServerCopy<Kind extends EditableKind>(
  local: LocalRecord<Kind>,
  { updatedAt, record }: ServerCopy<Kind>,
): LocalRecord<Kind> {
  const storedAt = local.server?.updatedAt ?? 0;
  // A pull leaves out an entry that is too old for the phone, which a push's result still carries.
  const isNews = record ? updatedAt >= storedAt : updatedAt > storedAt;
  if (!isNews) return local;
  return { ...local, server: { updatedAt, record } };
}

/** "Keep mine" after a conflict, which overrules the copy now shown, or "Retry" after a refusal. */
export function withResend<Kind extends EditableKind>(
  local: LocalRecord<Kind>,
  changeId: string,
): LocalRecord<Kind> {
  const { change, server, setback } = local;
  if (!change || !setback) return local;
  // The same change, so that a version which a restore lost still gives way to a later one.
  if (setback.outcome === 'refused') return withChange(local, { ...change, changeId });
  const base = server?.updatedAt ?? change.base;
  return withChange(local, { changeId, fields: change.fields, base });
}

/** Sends a version that a restore lost ahead of any unsent work, which came after it. */
export function withRecovery<Kind extends EditableKind>(
  local: LocalRecord<Kind>,
  recovery: NewChange<Kind>,
): LocalRecord<Kind> {
  if (local.change?.lostEpoch && local.change.base === recovery.base) return local;
  const waiting = unsentAfter(local, recovery);
  // Marked as sent, so that no edit takes its place.
  return { ...local, change: { ...recovery, wasSent: true }, waiting, setback: null };
}

export function withSentMark<Kind extends EditableKind>(
  local: LocalRecord<Kind>,
): LocalRecord<Kind> {
  return { ...local, change: local.change && { ...local.change, wasSent: true } };
}

export function withoutUnsent<Kind extends EditableKind>(
  local: LocalRecord<Kind>,
): LocalRecord<Kind> {
  return { ...local, change: null, waiting: null, setback: null };
}

/** The server has no such record, and the phone has nothing left to tell it. */
export function isGone(local: LocalRecord): boolean {
  if (serverRecord(local)) return false;
  return !local.change || (local.setback !== null && local.change.fields === null);
}

function withAnsweredCopy<Kind extends EditableKind>(
  local: LocalRecord<Kind>,
  result: ChangeResult,
): LocalRecord<Kind> {
  const record = result.record as ServerCopy<Kind>['record'];
  // A repeated change is answered with its first stamp, but with the record as it is now.
  const updatedAt = record?.updatedAt ?? result.updatedAt;
  if (updatedAt === null) return { ...local, server: null };
  return withServerCopy(local, { updatedAt, record });
}

function withChange<Kind extends EditableKind>(
  local: LocalRecord<Kind>,
  change: NewChange<Kind>,
): LocalRecord<Kind> {
  const ownerId = local.change?.ownerId;
  return { ...withoutUnsent(local), change: { ...change, ownerId, wasSent: false } };
}

/** Unsent work keeps its base, so that what was a conflict before the restore still is one. */
function unsentAfter<Kind extends EditableKind>(
  { change, waiting }: LocalRecord<Kind>,
  recovery: NewChange<Kind>,
): WaitingEdit<Kind> | null {
  if (!change) return null;
  const wasSaved = matchesRecord(change.fields, recovery.fields);
  return wasSaved ? waiting : { fields: change.fields, base: change.base, ...waiting };
}

function baseOf({ change, server }: LocalRecord): number | null {
  return change ? change.base : (server?.updatedAt ?? null);
}
