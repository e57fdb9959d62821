import type { EditableKind, FieldsByKind, RecordByKind } from '@feenote/domain/api/sync';
import type { z } from 'zod';

import type { UserContext } from '../context.ts';
import { malformed } from '../http/refusal.ts';

/** What a push needs to know about one kind of record. A thrown `Refusal` refuses the change. */
export interface Editable<
  Kind extends EditableKind,
  Fields = FieldsByKind[Kind],
  Saved = RecordByKind[Kind] | null,
> {
  find: (context: UserContext, id: string) => Saved;
  readFields: (context: UserContext, pushed: unknown, saved: Saved) => Fields;
  /** Whether the record may change at all. Null fields stand for a delete. */
  check: (context: UserContext, fields: Fields | null, saved: Saved) => void;
  save: (
    context: UserContext,
    record: Fields & { id: string; userId: string },
    saved: Saved,
  ) => void;
  delete: (context: UserContext, id: string) => void;
}

export function parseFields<Fields>(schema: z.ZodType<Fields>, pushed: unknown): Fields {
  const result = schema.safeParse(pushed);
  if (!result.success) throw malformed(result.error.issues.map((issue) => issue.message).join(' '));
  return result.data;
}
