import { EDITABLE_KINDS, type EditableKind, isSharedKind } from '@feenote/domain/api/sync';

import { blankRecord, type LocalRecord, serverRecord } from '@/storage/local-record';
import type { Records } from '@/storage/records';

import { isGone } from './transitions';

type Step<Target> = <Kind extends EditableKind>(
  local: LocalRecord<Kind>,
  target: Target,
) => LocalRecord<Kind>;

/** Applies a step to the stored record of each target, with one write for each kind. */
export function updateRecords<Target extends { kind: string; id: string }>(
  records: Records,
  targets: Target[],
  step: Step<Target>,
): void {
  function updateKind<Kind extends EditableKind>(kind: Kind): void {
    const table = records.editable[kind];
    const updated = targets
      .filter((target) => target.kind === kind)
      .map((target) => step(table.get(target.id) ?? blankRecord(kind, target.id), target));
    table.write(updated.map((local) => [local.id, isWorthKeeping(local, records) ? local : null]));
  }
  for (const kind of EDITABLE_KINDS) updateKind(kind);
}

/** A colleague's entry is held only while an admin's correction is unsent. No pull updates it. */
function isWorthKeeping(local: LocalRecord, records: Records): boolean {
  if (isGone(local)) return false;
  if (isSharedKind(local.kind)) return true;
  return local.change !== null || serverRecord(local)?.userId === records.me.get()?.id;
}
