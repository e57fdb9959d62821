import type { Day } from '@feenote/domain/days';
import { z } from 'zod';

import { Fault, readFields } from './faults.ts';
import type { Entity, Ledger, Reference, Row, Rows } from './state.ts';

export const referenceSchema = z.object({ value: z.string() });

export const versionSchema = z.object({ Id: z.string(), SyncToken: z.string() });

export function rowsOf<Name extends Entity>({ realm }: Ledger, entity: Name): Rows[Name][] {
  return Object.values<Rows[Name]>(realm.tables[entity]);
}

export function getRow<Name extends Entity>(ledger: Ledger, entity: Name, id: string): Rows[Name] {
  const table: Record<string, Rows[Name]> = ledger.realm.tables[entity];
  const row = table[id];
  if (!row) throw new Fault(610, `${entity} ${id} has been deleted, or never existed.`);
  return row;
}

export function getReferenced<Name extends Entity>(
  ledger: Ledger,
  entity: Name,
  { value }: Reference,
): Rows[Name] {
  if (ledger.realm.tables[entity][value]?.Active) return getRow(ledger, entity, value);
  throw new Fault(2500, `${entity} ${value} has been made inactive, or never existed.`);
}

/** The record that a change names, provided that the change was based on its latest version. */
export function getCurrent<Name extends Entity>(
  ledger: Ledger,
  entity: Name,
  body: unknown,
): Rows[Name] {
  const { Id, SyncToken } = readFields(versionSchema, body);
  const row = getRow(ledger, entity, Id);
  if (row.SyncToken !== SyncToken) throw new Fault(5010, 'Someone else changed this first.');
  return row;
}

export function insert<Name extends Entity>(
  { realm, now }: Ledger,
  entity: Name,
  fields: Omit<Rows[Name], 'Id' | 'SyncToken' | 'MetaData'>,
): Rows[Name] {
  realm.lastId += 1;
  const time = now().toISOString();
  const MetaData = { CreateTime: time, LastUpdatedTime: time };
  const row = { ...fields, Id: String(realm.lastId), SyncToken: '0', MetaData } as Rows[Name];
  const table: Record<string, Rows[Name]> = realm.tables[entity];
  table[row.Id] = row;
  return row;
}

export function change<Changed extends Row>(
  { now }: Ledger,
  row: Changed,
  fields: Partial<Changed>,
): Changed {
  const MetaData = { ...row.MetaData, LastUpdatedTime: now().toISOString() };
  return Object.assign(row, fields, { SyncToken: String(Number(row.SyncToken) + 1), MetaData });
}

export function remove({ realm, now }: Ledger, entity: Entity, id: string): object {
  delete realm.tables[entity][id];
  realm.deletions.push({ entity, id, at: now().toISOString() });
  return { Id: id, status: 'Deleted' };
}

/** The entity of this name, in any letter case. */
export function entityNamed({ realm }: Ledger, name: string): Entity {
  const entities = Object.keys(realm.tables) as Entity[];
  const entity = entities.find((known) => known.toLowerCase() === name.toLowerCase());
  if (!entity) throw new Fault(4001, `There is no entity named ${name}.`);
  return entity;
}

export function requireOpenPeriod({ realm }: Ledger, day: Day): void {
  const { closedThrough } = realm.settings;
  if (closedThrough && day <= closedThrough) {
    throw new Fault(6210, 'The account period has closed and cannot be changed through the API.');
  }
}

export function requireHomeCurrency({ realm }: Ledger, currency?: Reference): void {
  if (currency && currency.value !== realm.currency) {
    throw new Fault(6000, 'Multicurrency must be turned on to use a foreign currency.');
  }
}
