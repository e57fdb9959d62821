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
  cancelRequest,
  findOpenRequest,
  requestFirmClosure,
  requestUserDeletion,
} from './requests.ts';
import { adminOnly } from '../accounts/guards.ts';
import { verifyCredentials } from '../accounts/passwords.ts';
import type { UserContext } from '../context.ts';
import { brokenRule, wrongState } from '../http/refusal.ts';
import type { Routes } from '../http/routes.ts';

interface WayToLeave {
  path: string;
  onRequest: (typeof adminOnly)[];
  open: (context: UserContext) => DeletionRequest;
  find: (context: UserContext) => DeletionRequest | null;
}

/** Deleting one's own account and closing the firm, which take the same steps. */
export function leavingRoutes(routes: Routes): void {
  routes.get('/me/deletion', {
    schema: { response: { 200: ownOutlookSchema } },
    handler: ({ caller }) => ownOutlook(caller),
  });
  requestRoutes(routes, {
    path: '/me/deletion-request',
    onRequest: [],
    open: requestUserDeletion,
    find: (context) => findOpenRequest(context, 'user', context.user.id),
  });

  routes.get('/firm/deletion', {
    onRequest: adminOnly,
    schema: { response: { 200: deletionOutlookSchema } },
    handler: ({ caller }) => firmOutlook(caller),
  });
  requestRoutes(routes, {
    path: '/firm/deletion-request',
    onRequest: [adminOnly],
    open: requestFirmClosure,
    find: (context) => findOpenRequest(context, 'firm', context.firmId),
  });
}

function requestRoutes(routes: Routes, { path, onRequest, open, find }: WayToLeave): void {
  routes.post(path, {
    onRequest,
    schema: { body: passwordProofSchema, response: { 200: deletionRequestSchema } },
    handler: async ({ caller, body }) => {
      await checkPassword(caller, body.password);
      return open(caller);
    },
  });

  routes.delete(path, {
    onRequest,
    handler: ({ caller }, reply) => {
      const request = find(caller);
      if (request) cancelRequest(caller, request);
      reply.code(204).send();
    },
  });

  routes.post(`${path}/erase-now`, {
    onRequest,
    schema: { body: passwordProofSchema },
    handler: async ({ caller, body }, reply) => {
      await checkPassword(caller, body.password);
      const request = find(caller);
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
