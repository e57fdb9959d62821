import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import Sqlite from 'better-sqlite3';
import { range } from 'es-toolkit';
import { expect, onTestFinished, test } from 'vitest';

import { temporaryFolder } from './temporary-folder.ts';
import { listCases } from '../src/cases/list-queries.ts';
import { openDatabase } from '../src/database/database.ts';
import { listInvoices } from '../src/invoices/list-queries.ts';

const FOLDER = path.join(import.meta.dirname, '../migrations');
const MIGRATIONS = readdirSync(FOLDER).sort();
const RELEASED_VERSION = 18;

/** A file that the first release filled, and its rows by table. */
function releasedFile() {
  const file = path.join(temporaryFolder(), 'feenote.sqlite');
  const connection = new Sqlite(':memory:');
  for (const name of MIGRATIONS.slice(0, RELEASED_VERSION)) {
    connection.exec(readFileSync(path.join(FOLDER, name), 'utf8'));
  }
  connection.exec(readFileSync(path.join(import.meta.dirname, 'version-18.sql'), 'utf8'));
  connection.pragma(`user_version = ${RELEASED_VERSION}`);
  connection.prepare('VACUUM INTO ?').run(file);
  const tables = tablesIn((sql) => connection.prepare(sql).all());
  connection.close();
  return { file, tables };
}

function tablesIn(all) {
  const names = all(`SELECT name FROM sqlite_schema WHERE type = 'table'`).map(({ name }) => name);
  return Object.fromEntries(names.map((name) => [name, all(`SELECT * FROM ${name}`)]));
}

function open(file) {
  const database = openDatabase(file);
  onTestFinished(database.close);
  return database;
}

test('migrations are numbered without a gap or a repeat', () => {
  expect(MIGRATIONS.map((name) => parseInt(name))).toEqual(range(1, MIGRATIONS.length + 1));
});

test('the released file has a row in every table', () => {
  const { tables } = releasedFile();

  expect(Object.keys(tables).filter((name) => tables[name].length === 0)).toEqual([]);
});

test('an upgrade keeps every stored value', () => {
  const { file, tables } = releasedFile();

  expect(tablesIn(open(file).all)).toMatchObject(tables);
});

test('an upgrade ends at the schema of a new database', () => {
  const schema = 'SELECT sql FROM sqlite_schema ORDER BY name';

  expect(open(releasedFile().file).all(schema)).toEqual(open(':memory:').all(schema));
});

test('an upgrade breaks no constraint', () => {
  const database = open(releasedFile().file);

  expect(database.one('PRAGMA integrity_check')).toEqual({ integrity_check: 'ok' });
  expect(database.all('PRAGMA foreign_key_check')).toEqual([]);
});

test.for([
  ['lease', listCases, ['case']],
  ['inv-1', listInvoices, ['invoice']],
  ['müller', listInvoices, ['draft', 'invoice']],
])('after an upgrade, %j finds what was stored', ([search, list, ids]) => {
  const context = { database: open(releasedFile().file), firmId: 'firm', clock: () => new Date() };

  expect(list(context, { search }).items.map((item) => item.id)).toEqual(ids);
});

test('refuses a database from a newer release', () => {
  const { file } = releasedFile();
  new Sqlite(file).exec(`PRAGMA user_version = ${MIGRATIONS.length + 1}`).close();

  expect(() => open(file)).toThrow('written by a newer Feenote');
});
