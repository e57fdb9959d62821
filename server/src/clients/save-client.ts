import type { Client, ClientFields, NewClient } from '@feenote/domain/api/clients';

import { getClient, isCodeTaken, upsertClient } from './queries.ts';
import { logActivity } from '../activity/queries.ts';
import { listCaseIdsOfClient } from '../cases/queries.ts';
import type { UserContext } from '../context.ts';
import { isRepeatedCreate, newId } from '../database/ids.ts';
import { brokenRule } from '../http/refusal.ts';
import { stampEdit, stampRefresh } from '../sync/versions.ts';

export function addClient(context: UserContext, { id = newId(), ...fields }: NewClient): Client {
  return context.database.transaction(() => {
    if (!isRepeatedCreate(context, 'clients', id)) {
      saveClient(context, id, { email: null, phone: null, address: null, ...fields });
      logActivity(context, 'created', 'client', id);
    }
    return getClient(context, id);
  });
}

export function editClient(
  context: UserContext,
  id: string,
  changes: Partial<ClientFields>,
): Client {
  return context.database.transaction(() => {
    const saved = getClient(context, id);
    const client = { ...saved, ...changes };
    saveClient(context, id, client);
    // The phones' copy of a case carries its client's name.
    if (client.name !== saved.name) stampRefresh(context, 'case', listCaseIdsOfClient(context, id));
    logActivity(context, 'updated', 'client', id);
    return client;
  });
}

function saveClient(context: UserContext, id: string, fields: ClientFields): void {
  if (isCodeTaken(context, id, fields.code)) {
    throw brokenRule('code', 'Another client already has this code.');
  }
  upsertClient(context, id, fields);
  stampEdit(context, 'client', id);
}
