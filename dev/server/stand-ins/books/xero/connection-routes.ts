import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

import { withId } from './errors.ts';
import { grantOf } from './gate.ts';
import type { World } from './state.ts';
import type { Grant } from '../shared/oauth.ts';
import { isTestApp } from '../shared/token-route.ts';

export const REVOKE_PATH = '/connect/revocation';

interface Connection {
  id: string;
  authEventId: string;
  tenantId: string;
  tenantType: string;
  tenantName: string;
}

const revocationSchema = z.object({ token: z.string() });

/** Each organisation has one user, so consents that share an organisation are the same person's. */
export function connectionRoutes(api: FastifyInstance, world: World): void {
  const { oauth } = world;

  api.get('/connections', (request) => connectionsOf(world, grantOf(world, request)));

  api.delete<{ Params: { id: string } }>('/connections/:id', (request, reply) => {
    const { tenantId } = withId(connectionsOf(world, grantOf(world, request)), request.params.id);
    for (const grant of oauth.grantsFor(tenantId)) {
      grant.companyIds = grant.companyIds.filter((id) => id !== tenantId);
    }
    return reply.code(204).send();
  });

  api.post(REVOKE_PATH, (request, reply) => {
    if (!isTestApp(request)) return reply.code(400).send({ error: 'invalid_client' });
    const form = revocationSchema.safeParse(request.body).data;
    if (!form) return reply.code(400).send({ error: 'invalid_request' });

    const grant = oauth.find('refresh', form.token);
    if (grant) {
      grant.isRevoked = true;
      for (const id of grant.companyIds) oauth.revokeCompany(id);
    }
    return reply.send();
  });
}

function connectionsOf({ state }: World, grant: Grant): Connection[] {
  return grant.companyIds
    .map((id) => withId(state.organisations, id))
    .map(({ id, connectionId, name }) => ({
      id: connectionId,
      authEventId: grant.id,
      tenantId: id,
      tenantType: 'ORGANISATION',
      tenantName: name,
    }));
}
