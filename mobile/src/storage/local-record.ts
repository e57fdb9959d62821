import type { EditableKind, FieldsByKind, RecordByKind } from '@feenote/domain/api/sync';

/** A record that this phone can change: the server's copy, and beside it any unsent work. */
export interface LocalRecord<Kind extends EditableKind = EditableKind> {
  kind: Kind;
  id: string;
  server: ServerCopy<Kind> | null;
  change: StoredChange<Kind> | null;
  /** An edit made while `change` is under way. It becomes the next change. */
  waiting: WaitingEdit<Kind> | null;
  /** Why the server did not take `change`. It then waits for the person to decide. */
  setback: { outcome: 'conflict' | 'refused'; message: string | null } | null;
}

export interface ServerCopy<Kind extends EditableKind> {
  updatedAt: number;
  /** Null once it is deleted there. */
  record: RecordByKind[Kind] | null;
}

export interface StoredChange<Kind extends EditableKind> {
  changeId: string;
  /** The server's stamp that the edit was based on. Null for a new record. */
  base: number | null;
  /** Null for a delete. */
  fields: FieldsByKind[Kind] | null;
  /** Once true the server may have it, so it is repeated unaltered until answered. */
  wasSent: boolean;
  /** Set on a version that is sent again, because a restore lost it along with this epoch. */
  lostEpoch?: string | null;
  /** Whose record it was before that restore. */
  ownerId?: string;
}

export interface WaitingEdit<Kind extends EditableKind> {
  fields: FieldsByKind[Kind] | null;
  /** Only where a recovered version was put ahead of it. Otherwise it is based on `change`. */
  base?: number | null;
}

/** A version that the server has saved, remembered in case a restore loses it. */
export interface SavedVersion<Kind extends EditableKind = EditableKind> extends ServerCopy<Kind> {
  kind: Kind;
  id: string;
  ownerId: string;
}

export type SyncState = 'synced' | 'pending' | 'conflict' | 'refused';

export function blankRecord<Kind extends EditableKind>(kind: Kind, id: string): LocalRecord<Kind> {
  return { kind, id, server: null, change: null, waiting: null, setback: null };
}

/** A record that was read online, in the shape that lists and forms take. */
export function fromServer<Kind extends EditableKind>(
  kind: Kind,
  record: RecordByKind[Kind],
): LocalRecord<Kind> {
  return { ...blankRecord(kind, record.id), server: { updatedAt: record.updatedAt, record } };
}

/** The record as this person last left it. Null if they deleted it, or never saved it. */
export function latestFields<Kind extends EditableKind>(
  local: LocalRecord<Kind>,
): FieldsByKind[Kind] | RecordByKind[Kind] | null {
  const unsent = local.waiting ?? local.change;
  return unsent ? unsent.fields : serverRecord(local);
}

/** What screens show. A delete that the server did not take shows again, to be decided. */
export function shownFields<Kind extends EditableKind>(
  local: LocalRecord<Kind>,
): FieldsByKind[Kind] | RecordByKind[Kind] | null {
  return latestFields(local) ?? (local.setback && serverRecord(local));
}

export function serverRecord<Kind extends EditableKind>(
  local: LocalRecord<Kind>,
): RecordByKind[Kind] | null {
  return local.server?.record ?? null;
}

export function syncStateOf({ change, setback }: LocalRecord): SyncState {
  if (setback) return setback.outcome;
  return change ? 'pending' : 'synced';
}
