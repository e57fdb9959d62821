import type { Activity } from '@feenote/domain/api/activity';
import type { EditableKind, FieldsByKind, RecordByKind } from '@feenote/domain/api/sync';
import type { z } from 'zod';

import type { UserContext } from '../context.ts';
import { malformed } from '../http/refusal.ts';

type Owned<Fields> = Fields & { id: string; userId: string };

/** What a push needs to know about one kind of record. A thrown `Refusal` refuses the change. */
export interface Editable<
  Kind extends EditableKind,
  Fields = FieldsByKind[Kind],
  Saved = RecordByKind[Kind] | null,
> {
  find: (context: UserContext, id: string) => Saved;
  readFields: (context: UserContext, pushed: unknown, saved: Saved) => Fields;
  /** Whether the record may change at all. A null record stands for a delete. */
  check: (context: UserContext, record: Owned<Fields> | null, saved: Saved) => void;
  save: (context: UserContext, record: Owned<Fields>, saved: Saved) => void;
  delete: (context: UserContext, id: string) => void;
  /** For a shared kind, who sees it besides its owner: a user's id, or the firm's for everyone. */
  audienceOf?: (context: UserContext, record: Owned<Fields>) => string;
  /** What the activity calls an edit, where that can be more than `updated`. */
  nameEdit?: (fields: Fields, saved: Saved) => Activity['action'];
}

export function parseFields<Fields>(schema: z.ZodType<Fields>, pushed: unknown): Fields {
  const result = schema.safeParse(pushed);
  if (!result.success) throw malformed(result.error.issues.map((issue) => issue.message).join(' '));
  return result.data;
}
