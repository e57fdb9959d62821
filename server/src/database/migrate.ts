import { readdirSync, readFileSync } from 'node:fs';

import type { Database } from 'better-sqlite3';

const FOLDER = new URL('../../migrations/', import.meta.url);

/** Runs, in order, the numbered files that this database has not seen. */
export function migrate(connection: Database): void {
  const files = readdirSync(FOLDER)
    .filter((file) => file.endsWith('.sql'))
    .sort();

  const applyMissing = connection.transaction(() => {
    const applied = Number(connection.pragma('user_version', { simple: true }));
    if (applied > files.length) {
      throw new Error('This database was written by a newer Feenote. Upgrade the server.');
    }
    for (const file of files.slice(applied)) {
      connection.exec(readFileSync(new URL(file, FOLDER), 'utf8'));
    }
    connection.pragma(`user_version = ${files.length}`);
  });
  applyMissing.immediate();
}
