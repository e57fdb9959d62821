import Sqlite from 'better-sqlite3';

import { migrate } from './migrate.ts';
import { createScrubber, type Scrubber } from './scrub.ts';

// Outlasts a scrub, so that work which was under way when it began is held up rather than lost.
const WAIT_FOR_LOCK_MS = 10 * 60_000;

/** Plain SQL with `:named` parameters. Each statement is prepared once. */
export interface Database extends Scrubber {
  get: <Row>(sql: string, parameters?: object) => Row | undefined;
  all: <Row>(sql: string, parameters?: object) => Row[];
  /** The row of a query that always has one, such as a count. */
  one: <Row>(sql: string, parameters?: object) => Row;
  exists: (sql: string, parameters?: object) => boolean;
  run: (sql: string, parameters?: object) => void;
  /** Commits all of the work or, if it throws, none. Calls can nest. */
  transaction: <Result>(work: () => Result) => Result;
  /** A transaction that only reads, and so waits for no writer. */
  reading: <Result>(work: () => Result) => Result;
  /** Has no effect inside a transaction. */
  runWithoutForeignKeys: (sql: string, parameters: object) => void;
  close: () => void;
}

/** Given the bytes of a database, it opens a copy in memory. */
export function openDatabase(fileOrBytes: string | Buffer): Database {
  const connection = new Sqlite(fileOrBytes, { timeout: WAIT_FOR_LOCK_MS });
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
    reading: (work) => connection.transaction(work).deferred(),
    runWithoutForeignKeys: (sql, parameters) => runWithoutForeignKeys(connection, sql, parameters),
    ...createScrubber(connection),
    close: () => {
      connection.close();
    },
  };
}

function runWithoutForeignKeys(connection: Sqlite.Database, sql: string, parameters: object): void {
  connection.pragma('foreign_keys = OFF');
  try {
    connection.prepare(sql).run(parameters);
  } finally {
    connection.pragma('foreign_keys = ON');
  }
}
