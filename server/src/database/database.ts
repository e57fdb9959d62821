import Sqlite from 'better-sqlite3';

import { migrate } from './migrate.ts';

/** Plain SQL with `:named` parameters. Each statement is prepared once. */
export interface Database {
  get: <Row>(sql: string, parameters?: object) => Row | undefined;
  all: <Row>(sql: string, parameters?: object) => Row[];
  /** The row of a query that always has one, such as a count. */
  one: <Row>(sql: string, parameters?: object) => Row;
  exists: (sql: string, parameters?: object) => boolean;
  run: (sql: string, parameters?: object) => void;
  /** Commits all of the work or, if it throws, none. Calls can nest. */
  transaction: <Result>(work: () => Result) => Result;
  /** Rewrites the file and empties its log, which leaves no byte of what was deleted. */
  scrub: () => void;
  close: () => void;
}

export function openDatabase(file: string): Database {
  const connection = new Sqlite(file);
  connection.pragma('journal_mode = WAL');
  connection.pragma('synchronous = FULL');
  connection.pragma('foreign_keys = ON');
  migrate(connection);

  const statements = new Map<string, Sqlite.Statement>();
  function prepare<Row>(sql: string): Sqlite.Statement<object, Row> {
    const statement = statements.get(sql) ?? connection.prepare(sql);
    statements.set(sql, statement);
    return statement as Sqlite.Statement<object, Row>;
  }

  return {
    get: <Row>(sql: string, parameters = {}) => prepare<Row>(sql).get(parameters),
    all: <Row>(sql: string, parameters = {}) => prepare<Row>(sql).all(parameters),
    one: <Row>(sql: string, parameters = {}) => {
      const row = prepare<Row>(sql).get(parameters);
      if (row === undefined) throw new Error(`Expected a row from: ${sql}`);
      return row;
    },
    exists: (sql, parameters = {}) => prepare(sql).get(parameters) !== undefined,
    run: (sql, parameters = {}) => {
      prepare(sql).run(parameters);
    },
    // Immediate, so that an operator's command waits for the server instead of failing midway.
    transaction: (work) => connection.transaction(work).immediate(),
    scrub: () => scrub(connection),
    close: () => {
      connection.close();
    },
  };
}

/** `secure_delete` would not do: it misses the copies that rows leave as they move between pages. */
function scrub(connection: Sqlite.Database): void {
  connection.exec('VACUUM');
  const isBusy = connection.pragma('wal_checkpoint(TRUNCATE)', { simple: true }) === 1;
  if (isBusy) throw new Error('Another connection is reading, so the log could not be emptied.');
}
