import path from 'node:path';

import { expect, onTestFinished, test } from 'vitest';

import { temporaryFolder } from './temporary-folder.ts';
import { openDatabase } from '../src/database/database.ts';

const ADD_FIRM = `INSERT INTO firms (id, name, currency, timeZone) VALUES ('1', 'Tate', 'USD', 'UTC')`;

function open(file) {
  const database = openDatabase(file);
  onTestFinished(database.close);
  return database;
}

test.for([
  ['journal_mode', 'wal'],
  ['synchronous', 2],
  ['foreign_keys', 1],
])('opens with %s = %s', ([pragma, value]) => {
  const database = open(path.join(temporaryFolder(), 'feenote.sqlite'));

  expect(database.one(`PRAGMA ${pragma}`)).toEqual({ [pragma]: value });
});

test('a transaction that fails leaves nothing behind', () => {
  const database = open(':memory:');
  function addTwice() {
    database.run(ADD_FIRM);
    database.run(ADD_FIRM);
  }

  expect(() => database.transaction(addTwice)).toThrow('UNIQUE');
  expect(database.all('SELECT id FROM firms')).toEqual([]);
});
