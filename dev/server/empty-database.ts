import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { DATABASE, makeFolder } from '@feenote/server/database/data-folder';
import { type Database, openDatabase } from '@feenote/server/database/database';
import { migrate } from '@feenote/server/database/migrate';
import Sqlite from 'better-sqlite3';
import { once } from 'es-toolkit';

// Each test opens a database of its own, and copying an empty one is far quicker than migrating.
const getEmptyDatabase = once(() => {
  const connection = new Sqlite(':memory:');
  migrate(connection);
  const bytes = connection.serialize();
  connection.close();
  return bytes;
});

export function openDatabaseInMemory(): Database {
  return openDatabase(getEmptyDatabase());
}

export function putEmptyDatabaseIn(folder: string): void {
  makeFolder(folder);
  writeFileSync(path.join(folder, DATABASE), getEmptyDatabase());
}
