import {
  deletionOutlookSchema,
  type DeletionRequest,
  deletionRequestSchema,
  ownOutlookSchema,
  passwordProofSchema,
} from '@feenote/domain/api/deletion';

import { carryOut } from './erase.ts';
import { firmOutlook, ownOutlook } from './outlooks.ts';
import {
  cancelOpenRequest,
  findOpenRequest,
  requestFirmClosure,
  requestUserDeletion,
} from './requests.ts';
import { adminOnly } from '../accounts/guards.ts';
import { verifyCredentials } from '../accounts/passwords.ts';
import type { UserContext } from '../context.ts';
import { NO_CONTENT } from '../http/answers.ts';
import { brokenRule, wrongState } from '../http/refusal.ts';
import type { Routes } from '../http/routes.ts';

interface WayToLeave {
  path: string;
  /** Completes “Ask to …” in the routes’ summaries. */
  aim: string;
  onRequest: (typeof adminOnly)[];
  open: (context: UserContext) => DeletionRequest;
  kind: 'user' | 'firm';
  subjectIdOf: (context: UserContext) => string;
}

/** Deleting one's own account and closing the firm, which take the same steps. */
export function leavingRoutes(routes: Routes): void {
  routes.get('/me/deletion', {
    schema: {
      summary: 'Read what deleting your account involves, and any open request',
      response: { 200: ownOutlookSchema },
    },
    handler: ({ caller }) => ownOutlook(caller),
  });
  requestRoutes(routes, {
    path: '/me/deletion-request',
    aim: 'delete your account',
    onRequest: [],
    open: requestUserDeletion,
    kind: 'user',
    subjectIdOf: ({ user }) => user.id,
  });

  routes.get('/firm/deletion', {
    onRequest: adminOnly,
    schema: {
      summary: 'Read what closing the firm involves, and any open request',
      response: { 200: deletionOutlookSchema },
    },
    handler: ({ caller }) => firmOutlook(caller),
  });
  requestRoutes(routes, {
    path: '/firm/deletion-request',
    aim: 'close the firm',
    onRequest: [adminOnly],
    open: requestFirmClosure,
    kind: 'firm',
    subjectIdOf: ({ firmId }) => firmId,
  });
}

function requestRoutes(
  routes: Routes,
  { path, aim, onRequest, open, kind, subjectIdOf }: WayToLeave,
): void {
  routes.post(path, {
    onRequest,
    schema: {
      summary: `Ask to ${aim}, after a waiting period`,
      body: passwordProofSchema,
      response: { 200: deletionRequestSchema },
    },
    handler: async ({ caller, body }) => {
      await checkPassword(caller, body.password);
      return open(caller);
    },
  });

  routes.delete(path, {
    onRequest,
    schema: { summary: `Cancel the request to ${aim}`, response: NO_CONTENT },
    handler: ({ caller }, reply) => {
      cancelOpenRequest(caller, kind, subjectIdOf(caller));
      reply.code(204).send();
    },
  });

  routes.post(`${path}/erase-now`, {
    onRequest,
    schema: {
      summary: `Carry out the request to ${aim} at once`,
      body: passwordProofSchema,
      response: NO_CONTENT,
    },
    handler: async ({ caller, body }, reply) => {
      await checkPassword(caller, body.password);
      const request = findOpenRequest(caller, kind, subjectIdOf(caller));
      if (!request) throw wrongState('not_open', 'There is no open request. Make one first.');
      await carryOut(caller, request.id);
      return reply.code(204).send();
    },
  });
}

async function checkPassword(context: UserContext, password: string): Promise<void> {
  const user = await verifyCredentials(context, { email: context.user.email, password });
  if (!user) throw brokenRule('password', 'That is not your password.');
}
