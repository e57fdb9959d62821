import type { FastifyBaseLogger } from 'fastify';

import { emptyInSteps, listShutFirmIds } from './closed-firms.ts';
import { carryOut } from './erase.ts';
import { mailReminder } from './letters.ts';
import { listDue, postponeRequest, saveRequest, type StoredRequest } from './queries.ts';
import { nextStepTime } from './schedule.ts';
import { clearRemains, listReadyToScrub, scrub } from './scrub.ts';
import type { FirmContext, Parts } from '../context.ts';
import type { Job } from '../jobs/runner.ts';

/** A task for each request, so that one that fails stops no other. */
const dueRequests: Job = (parts) =>
  listDue(parts, 'received').map((request) => ({
    name: `deletion request ${request.id}`,
    run: () => orTryLater(parts, [request], () => takeNextStep(parts, request)),
  }));

const shutFirms: Job = (parts) =>
  listShutFirmIds(parts).map((firmId) => ({
    name: `emptying of ${firmId}`,
    run: (stopping) => emptyInSteps({ ...parts, firmId }, stopping),
  }));

export const deletions: Job = (parts, log) => [
  ...dueRequests(parts, log),
  ...shutFirms(parts, log),
];

export const scrubbing: Job = (parts, log) => [
  { name: 'scrub', isScrub: true, run: () => scrubDue(parts, log) },
];

async function takeNextStep(parts: Parts, request: StoredRequest): Promise<void> {
  const context = { ...parts, firmId: request.firmId };
  if (request.kind === 'client') remindAdmins(context, request);
  else await carryOut(context, request.id);
}

function remindAdmins(context: FirmContext, request: StoredRequest): void {
  context.database.transaction(() => {
    mailReminder(context, request);
    saveRequest(context, { ...request, nextStepAt: nextStepTime(context, request) });
  });
}

async function scrubDue(parts: Parts, log: FastifyBaseLogger): Promise<void> {
  const cleared: StoredRequest[] = [];
  for (const request of listReadyToScrub(parts)) {
    try {
      await orTryLater(parts, [request], () => clearRemains(parts, request));
      cleared.push(request);
    } catch (error) {
      log.error(error, `The scrub goes on without deletion request ${request.id}`);
    }
  }
  await orTryLater(parts, cleared, () => scrub(parts, cleared));
}

async function orTryLater(
  parts: Parts,
  requests: StoredRequest[],
  step: () => Promise<void> | void,
): Promise<void> {
  try {
    await step();
  } catch (error) {
    for (const request of requests) postponeRequest(parts, request);
    throw error;
  }
}
