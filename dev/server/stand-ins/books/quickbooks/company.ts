import { mapValues } from 'es-toolkit';

import { type Bookkeeper, bookkeeperOf } from './bookkeeper.ts';
import { viewsOf } from './company-views.ts';
import type { Entity, Ledger, Row } from './state.ts';
import { rowsOf } from './tables.ts';
import type { Company } from '../books-stand-in.ts';
import type { OAuth } from '../shared/oauth.ts';

interface QuickBooksCompany extends Company, Bookkeeper {
  /** Whole records, as the API shows them. */
  rows: (entity: Entity) => Row[];
}

export function openCompany(ledger: Ledger, oauth: OAuth, save: () => void): QuickBooksCompany {
  const { id, name } = ledger.realm;
  const actions = { ...bookkeeperOf(ledger), revokeAccess: () => oauth.revokeCompany(id) };
  return {
    id,
    name,
    ...viewsOf(ledger),
    ...savingAfterEach(actions, save),
    rows: (entity) => rowsOf(ledger, entity),
    isConnected: () => oauth.grantsFor(id).length > 0,
  };
}

function savingAfterEach<Actions extends Record<string, (...inputs: never[]) => unknown>>(
  actions: Actions,
  save: () => void,
): Actions {
  return mapValues(actions, (action) => (...inputs: never[]) => {
    const result = action(...inputs);
    save();
    return result;
  }) as Actions;
}
