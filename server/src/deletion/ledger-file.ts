import { appendFileSync, existsSync, readFileSync } from 'node:fs';

import { deletionRequestSchema } from '@feenote/domain/api/deletion';
import { z } from 'zod';

import { listErasedTokens } from '../accounts/sessions.ts';
import type { Parts } from '../context.ts';
import type { StoredRequest } from './queries.ts';
import { findSuccessorId } from './successors.ts';

const entrySchema = deletionRequestSchema.omit({ subjectName: true, isOverdue: true }).extend({
  firmId: z.string(),
  nextStepAt: z.string().nullable(),
  /** An admin who stayed, since a backup can be older than the handover. */
  successorId: z.string().nullable(),
  /** The phones hold newer tokens than any backup does. */
  refreshHashes: z.array(z.string()),
});
export type LedgerEntry = z.infer<typeof entrySchema>;

/** Copies a request as it now stands to a file that no restore replaces. */
export function noteInLedger(parts: Parts, request: StoredRequest): void {
  const entry = entrySchema.parse({
    ...request,
    successorId: findSuccessorId({ ...parts, firmId: request.firmId }, request.subjectId),
    refreshHashes: listErasedTokens(parts, request.id),
  });
  // The line break comes first, so that a line that a crash cut short spoils no other.
  appendFileSync(parts.ledgerFile, `\n${JSON.stringify(entry)}`, { flush: true });
}

/** The last word on each request, in the order that they were made. */
export function readLedger({ ledgerFile }: Parts): LedgerEntry[] {
  if (!existsSync(ledgerFile)) return [];
  const entries = readFileSync(ledgerFile, 'utf8')
    .split('\n')
    .filter((line) => line.endsWith('}'))
    .map((line) => entrySchema.parse(JSON.parse(line)));
  return [...new Map(entries.map((entry) => [entry.id, entry])).values()];
}
