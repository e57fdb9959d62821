import { setTimeout as sleep } from 'node:timers/promises';

import { pushSchema } from '@feenote/domain/api/sync';
import type { Parts } from '@feenote/server/context';
import { notSignedIn } from '@feenote/server/http/refusal';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';

import { editElsewhere } from './edit-elsewhere.ts';

export const LONGEST_LATENCY_MS = 120_000;

// The dev page's forms send their values as text.
const onOrOff = z.union([z.boolean(), z.stringbool()]);

export const switchChangesSchema = z
  .strictObject({
    latencyMs: z.coerce.number().int().min(0).max(LONGEST_LATENCY_MS),
    expireTokens: onOrOff,
    rejectRefresh: onOrOff,
    forceConflict: onOrOff,
  })
  .partial();
type SwitchChanges = z.infer<typeof switchChangesSchema>;

/** `expireTokens` acts once, so it has no position. */
export type Positions = Required<Omit<SwitchChanges, 'expireTokens'>>;

export interface Switches {
  positions: Readonly<Positions>;
  change: (changes: SwitchChanges) => void;
  actOn: (request: FastifyRequest) => Promise<void>;
}

/** Makes the real routes misbehave on demand, for every firm on this server. */
export function createSwitches(parts: Parts): Switches {
  const positions = { latencyMs: 0, rejectRefresh: false, forceConflict: false };
  // Each record conflicts only once, or "Keep mine" could never win.
  const conflictedIds = new Set<string>();

  async function actOn(request: FastifyRequest): Promise<void> {
    const route = `${request.method} ${request.routeOptions.url}`;
    if (positions.latencyMs > 0 && !isForDevPage(request.url)) await sleep(positions.latencyMs);
    if (positions.rejectRefresh && route === 'POST /auth/refresh') throw notSignedIn();
    if (positions.forceConflict && route === 'POST /sync') {
      for (const change of pushSchema.parse(request.body).changes) {
        if (!conflictedIds.has(change.id)) editElsewhere(request.caller, change);
        conflictedIds.add(change.id);
      }
    }
  }

  return {
    positions,
    actOn,
    change({ expireTokens, ...moved }) {
      if (expireTokens) expireAccessTokens(parts);
      if (moved.forceConflict) conflictedIds.clear();
      Object.assign(positions, moved);
    },
  };
}

/** The page stays quick, so that a long latency can be turned off again. */
function isForDevPage(url: string): boolean {
  return /^\/(dev|assets|fonts)\b/.test(url);
}

function expireAccessTokens({ database }: Parts): void {
  const longAgo = new Date(0).toISOString();
  database.run('UPDATE session_tokens SET accessExpiresAt = :longAgo', { longAgo });
}
