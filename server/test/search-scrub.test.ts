import { readFileSync } from 'node:fs';
import path from 'node:path';

import { range } from 'es-toolkit';
import { expect, onTestFinished, test } from 'vitest';

import { temporaryDataFolder } from './temporary-folder.ts';
import { DATABASE, openDatabaseIn } from '../src/database/data-folder.ts';
import scrubFile from '../src/database/scrub-worker.ts';

/** Deletes an eighth of the entries in steps, which leaves FTS5 in the middle of a merge. */
function indexAfterClosing() {
  const folder = temporaryDataFolder();
  const database = openDatabaseIn(folder);
  onTestFinished(database.close);
  const names = range(2_000).map((number) => (number % 8 === 0 ? 'a𠮷田' : 'norvik marine'));
  database.run(
    `INSERT INTO search_entries (recordId, words, tags)
     SELECT key, concat_ws(' ', 'lease dispute with the harbor board', key, value), 'open'
     FROM json_each(:names)`,
    { names: JSON.stringify(names) },
  );
  database.run(`INSERT INTO search_index (search_index) VALUES ('optimize')`);
  for (let step = 0; step < 3; step++) {
    database.run(`DELETE FROM search_entries WHERE instr(words, '𠮷') LIMIT 100`);
  }
  return { database, file: path.join(folder, DATABASE) };
}

test('the scrub leaves no letter of a deleted record in the index', () => {
  const { file } = indexAfterClosing();

  scrubFile(file);

  expect(readFileSync(file).includes('𠮷')).toBe(false);
});

test('the scrub keeps the other records in the index', () => {
  const { database, file } = indexAfterClosing();

  scrubFile(file);

  expect(database.all(`SELECT rowid FROM search_index('nor')`)).toHaveLength(1_750);
});
