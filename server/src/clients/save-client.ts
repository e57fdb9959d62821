import type { Client, ClientChanges, NewClient } from '@feenote/domain/api/clients';

import { getClient, isCodeTaken, type StoredClient, upsertClient } from './queries.ts';
import { queueClient } from '../accounting/queue/enqueue.ts';
import { logActivity } from '../activity/queries.ts';
import { listCaseIdsOfClient } from '../cases/queries.ts';
import type { UserContext } from '../context.ts';
import { isRepeatedCreate, newId } from '../database/ids.ts';
import { brokenRule } from '../http/refusal.ts';
import { endPortalAccess } from '../portal/sessions.ts';
import { stampEdit, stampRefresh } from '../sync/versions.ts';

const UNSET = { email: null, phone: null, address: null, portalEnabled: false };

export function addClient(context: UserContext, { id = newId(), ...fields }: NewClient): Client {
  return context.database.transaction(() => {
    if (!isRepeatedCreate(context, 'clients', id)) {
      saveClient(context, id, { ...UNSET, ...fields });
      logActivity(context, 'created', 'client', id);
    }
    return getClient(context, id);
  });
}

export function editClient(context: UserContext, id: string, changes: ClientChanges): Client {
  return context.database.transaction(() => {
    const saved = getClient(context, id);
    const keepsEmail = changes.email === undefined || changes.email === saved.email;
    // A new address may be mistyped, so it gets no way in until an admin invites it.
    const client = { ...saved, portalEnabled: saved.portalEnabled && keepsEmail, ...changes };
    saveClient(context, id, client);
    if (!keepsEmail || !client.portalEnabled) endPortalAccess(context, id);
    // The phones' copy of a case carries its client's name.
    if (client.name !== saved.name) stampRefresh(context, 'case', listCaseIdsOfClient(context, id));
    logActivity(context, 'updated', 'client', id);
    return client;
  });
}

export function enablePortal(context: UserContext, id: string): void {
  saveClient(context, id, { ...getClient(context, id), portalEnabled: true });
}

function saveClient(context: UserContext, id: string, fields: StoredClient): void {
  if (isCodeTaken(context, id, fields.code)) {
    throw brokenRule('code', 'Another client already has this code.');
  }
  if (fields.portalEnabled && !fields.email) {
    throw brokenRule('email', 'Add this client’s e-mail address to invite them to the portal.');
  }
  upsertClient(context, id, fields);
  stampEdit(context, 'client', id);
  queueClient(context, id);
}
