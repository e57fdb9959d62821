import Sqlite from 'better-sqlite3';

// Longer than any of the server's own reads.
const WAIT_FOR_READERS_MS = 1_000;

/** `secure_delete` would not do: it misses the copies that rows leave as they move between pages. */
export default function scrubFile(file: string): void {
  const connection = new Sqlite(file, { timeout: WAIT_FOR_READERS_MS });
  try {
    // First too, or a backup under way would have each try add the whole database to the log.
    emptyLog(connection);
    // Until it is merged, the search index only marks what was deleted.
    connection.exec(`INSERT INTO search_index (search_index) VALUES ('optimize')`);
    // A copy renamed over the file takes half as long, but a program that has it open corrupts it.
    connection.exec('VACUUM');
    emptyLog(connection);
  } finally {
    connection.close();
  }
}

function emptyLog(connection: Sqlite.Database): void {
  const isBusy = connection.pragma('wal_checkpoint(TRUNCATE)', { simple: true }) === 1;
  if (isBusy) throw new Error('Another connection is reading, so the log could not be emptied.');
}
