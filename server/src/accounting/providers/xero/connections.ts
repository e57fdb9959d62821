import type { Choice } from '@feenote/domain/api/accounting';
import { partition } from 'es-toolkit';
import { z } from 'zod';

import { readBody } from './replies.ts';
import { appAuthorization } from '../app-authorization.ts';
import type { Call, ProviderApp } from '../provider.ts';

const connectionSchema = z.object({
  id: z.guid(),
  tenantId: z.string(),
  tenantType: z.string(),
  tenantName: z.string().nullish(),
});
type Connection = z.infer<typeof connectionSchema>;

/** A token covers every organisation that its user has connected, now or earlier. */
export async function listOrganisations(app: ProviderApp, call: Call): Promise<Choice[]> {
  const connections = await listConnections(app, call);
  return connections
    .filter(({ tenantType }) => tenantType === 'ORGANISATION')
    .map(({ tenantId, tenantName }) => ({ id: tenantId, name: tenantName ?? tenantId }));
}

/**
 * Revoking a token ends all of its user's connections, and one bookkeeper may serve several firms.
 * So the token goes only with the last connection.
 */
export async function disconnect(
  app: ProviderApp,
  call: Call,
  tenantId: string,
  refreshToken: string,
): Promise<void> {
  const connections = await listConnections(app, call);
  const [ours, others] = partition(connections, (each) => each.tenantId === tenantId);
  for (const { id } of ours) {
    const response = await call(new URL(`${app.apiUrl}/connections/${id}`), { method: 'DELETE' });
    await readBody(response, z.unknown());
  }
  if (others.length === 0) await revokeToken(app, call, refreshToken);
}

async function listConnections(app: ProviderApp, call: Call): Promise<Connection[]> {
  const headers = { accept: 'application/json' };
  const response = await call(new URL(`${app.apiUrl}/connections`), { headers });
  return readBody(response, z.array(connectionSchema));
}

async function revokeToken(app: ProviderApp, call: Call, token: string): Promise<void> {
  const response = await call(new URL(app.revokeUrl), {
    method: 'POST',
    headers: { authorization: appAuthorization(app) },
    body: new URLSearchParams({ token }),
  });
  await readBody(response, z.unknown());
}
