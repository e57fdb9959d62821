import type { Parts } from '../context.ts';

export interface NamedFirm {
  id: string;
  name: string;
}

/** Every firm on the server, for the operator's commands. */
export function listFirms({ database }: Parts): NamedFirm[] {
  return database.all('SELECT id, name FROM firms ORDER BY name');
}
