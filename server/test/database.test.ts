import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import Sqlite from 'better-sqlite3';
import { range } from 'es-toolkit';
import { expect, onTestFinished, test } from 'vitest';

import { temporaryFolder } from './temporary-folder.ts';
import { openDatabase } from '../src/database/database.ts';

const FOLDER = path.join(import.meta.dirname, '../migrations');
const MIGRATIONS = readdirSync(FOLDER).sort();
const ADD_FIRM = `INSERT INTO firms (id, name, currency, timeZone) VALUES ('1', 'Tate', 'USD', 'UTC')`;

/** A file with one firm, as a server that knew this many migrations left it. */
function fileAtVersion(version) {
  const file = path.join(temporaryFolder(), 'feenote.sqlite');
  const connection = new Sqlite(file);
  for (const name of MIGRATIONS.slice(0, version)) {
    connection.exec(readFileSync(path.join(FOLDER, name), 'utf8'));
  }
  connection.exec(`${ADD_FIRM}; PRAGMA user_version = ${version}`).close();
  return file;
}

function open(file) {
  const database = openDatabase(file);
  onTestFinished(database.close);
  return database;
}

test('migrations are numbered without a gap or a repeat', () => {
  expect(MIGRATIONS.map((name) => parseInt(name))).toEqual(range(1, MIGRATIONS.length + 1));
});

test.for(range(1, MIGRATIONS.length + 1))(
  'version %d opens up to date, with its data',
  (version) => {
    const database = open(fileAtVersion(version));
    const schema = 'SELECT sql FROM sqlite_schema ORDER BY name';

    expect(database.all(schema)).toEqual(open(':memory:').all(schema));
    expect(database.all('SELECT name FROM firms')).toEqual([{ name: 'Tate' }]);
  },
);

test('refuses a database from a newer release', () => {
  expect(() => open(fileAtVersion(MIGRATIONS.length + 1))).toThrow('written by a newer Feenote');
});

test.for([
  ['journal_mode', 'wal'],
  ['synchronous', 2],
  ['foreign_keys', 1],
])('opens with %s = %s', ([pragma, value]) => {
  expect(open(fileAtVersion(1)).one(`PRAGMA ${pragma}`)).toEqual({ [pragma]: value });
});

test('a transaction that fails leaves nothing behind', () => {
  const database = open(':memory:');
  const addTwice = () => range(2).forEach(() => database.run(ADD_FIRM));

  expect(() => database.transaction(addTwice)).toThrow('UNIQUE');
  expect(database.all('SELECT id FROM firms')).toEqual([]);
});
