import Sqlite from 'better-sqlite3';

// Longer than any of the server's own reads.
const WAIT_FOR_READERS_MS = 1_000;

/** `secure_delete` would not do: it misses the copies that rows leave as they move between pages. */
export default function scrubFile(file: string): void {
  const connection = new Sqlite(file, { timeout: WAIT_FOR_READERS_MS });
  try {
    // First too, or a backup under way would have each try add the whole database to the log.
    emptyLog(connection);
    connection.transaction(rebuildSearchIndex).immediate(connection);
    // A copy renamed over the file takes half as long, but a program that has it open corrupts it.
    connection.exec('VACUUM');
    emptyLog(connection);
  } finally {
    connection.close();
  }
}

/** The index only marks what was deleted, and even `optimize` can keep some of that. */
function rebuildSearchIndex(connection: Sqlite.Database): void {
  connection.exec(`
    INSERT INTO search_index (search_index) VALUES ('delete-all');
    INSERT INTO search_index (rowid, terms) SELECT position, terms FROM search_terms;
    INSERT INTO search_index (search_index) VALUES ('optimize')`);
}

function emptyLog(connection: Sqlite.Database): void {
  const isBusy = connection.pragma('wal_checkpoint(TRUNCATE)', { simple: true }) === 1;
  if (isBusy) throw new Error('Another connection is reading, so the log could not be emptied.');
}
