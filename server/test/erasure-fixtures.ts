import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { addClient, today } from '@feenote/dev/testing/builders';
import { accepted, signIn } from '@feenote/dev/testing/people';
import { mailTo } from '@feenote/dev/testing/portal';

import { test as serverTest } from './fixtures.ts';
import { temporaryDataFolder } from './temporary-folder.ts';

export const OWN = '/me/deletion-request';
export const FIRM = '/firm/deletion-request';

export const CONTACT = {
  email: 'ingrid@norvik.example',
  phone: '+47 555 0199',
  address: '14 Quayside Walk',
};

export const test = serverTest
  .extend('client', ({ admin }) => addClient(admin, CONTACT))
  .extend('subjectsTo', ({ server }) => async ({ email }) => {
    await server.runJobs();
    return (await mailTo(server.url, email)).map((mail) => mail.subject);
  });

/** A server on real files. `tracesOf` tells which texts are in their bytes, or in its log. */
export const diskTest = test
  .extend('serverOptions', () => ({
    dataFolder: temporaryDataFolder(),
    logLevel: 'info',
  }))
  .extend('tracesOf', ({ serverOptions, log }) => (texts) => {
    const files = readdirSync(serverOptions.dataFolder, { recursive: true, withFileTypes: true })
      .filter((entry) => entry.isFile() && !entry.name.endsWith('-stand-in.json'))
      .map((file) => readFileSync(path.join(file.parentPath, file.name), 'latin1'));
    const bytes = [...files, ...log].join().toLowerCase();
    return texts.filter((text) => bytes.includes(text.toLowerCase()));
  });

export function ask(person, route = OWN) {
  return accepted(person.post(route, { password: person.password }));
}

export async function eraseNow(person, route = OWN) {
  const request = await ask(person, route);
  await ask(person, `${route}/erase-now`);
  return request;
}

export function logRequest(admin, client, receivedOn = today()) {
  return accepted(admin.post(`/clients/${client.id}/deletion-request`, { receivedOn }));
}

export async function eraseClient(admin, client) {
  const { id } = await logRequest(admin, client);
  return accepted(admin.post(`/deletion-requests/${id}/approve`));
}

export function makeAdmin(admin, { id }) {
  return accepted(admin.patch(`/users/${id}`, { role: 'admin' }));
}

export function waitDays(server, days) {
  server.clock.advanceDays(days);
  return server.runJobs();
}

/** Signs in afresh, since a moved clock ends an access token. */
export async function requestsSeenBy(server, { email, password }) {
  const admin = await signIn(server.url, { email, password });
  return (await accepted(admin.get('/deletion-requests'))).items;
}

export function statusOf({ parts }, { id }) {
  return parts.database.one('SELECT status FROM deletion_requests WHERE id = :id', { id }).status;
}

/** Every row of the database, by table. */
export function tablesOf({ parts: { database } }) {
  const tables = database.all(
    `SELECT name FROM pragma_table_list
     WHERE type IN ('table', 'virtual') AND name NOT LIKE 'sqlite%'`,
  );
  return Object.fromEntries(
    tables.map(({ name }) => [name, database.all(`SELECT * FROM ${name}`)]),
  );
}

export function tablesHolding(server, text) {
  return Object.entries(tablesOf(server))
    .filter(([, rows]) => JSON.stringify(rows).includes(text))
    .map(([name]) => name);
}
