import { searchWords } from '@feenote/domain/search';
import { uniq } from 'es-toolkit';

import type { FirmContext } from '../context.ts';
import { allOf } from './conditions.ts';

/** The column of `clients` that joins the `searchText` of all the client's rows in each table. */
const CLIENT_SUMMARIES = { cases: 'caseSearchText', invoices: 'invoiceSearchText' };
type ClientTable = keyof typeof CLIENT_SUMMARIES;

// Where more clients have a match, walking the list in order fills a page sooner.
const FEW_CLIENTS = 300;

interface SearchPlan {
  /** What to select from. */
  source: string;
  condition: string;
  parameters?: object;
  /** Whether the search has to try the list's rows in order, until it has a page. */
  walksList?: boolean;
}

/** Finds the rows where each word is the row's own or its client's. With no word, finds all. */
export function planSearch(context: FirmContext, table: ClientTable, search = ''): SearchPlan {
  if (searchWords(search).length === 0) return { source: table, condition: 'TRUE' };
  const clientIds = listMatchingClientIds(context, table, search);
  if (clientIds.length > FEW_CLIENTS) return walkList(table, search);
  return searchAmongClients(table, search, clientIds);
}

/** A condition that every word of the search must meet. It takes `wordsParameter`. */
export function everyWord(search: string, condition: (word: string) => string): string {
  return allOf(...wordsOf(search).map((_, index) => `(${condition(`:words ->> ${index}`)})`));
}

export function wordsParameter(search: string): { words: string } {
  return { words: JSON.stringify(wordsOf(search)) };
}

/** Once each: a ligature spells several words, and SQLite takes only so many conditions. */
function wordsOf(search: string): string[] {
  return uniq(searchWords(search));
}

/** A subquery, which SQLite runs only once. */
export function clientsHolding(word: string): string {
  return `SELECT id FROM clients WHERE firmId = :firmId AND instr(searchText, ${word})`;
}

/** The clients that could have a matching row. It stops once they are more than a few. */
function listMatchingClientIds(
  { database, firmId }: FirmContext,
  table: ClientTable,
  search: string,
): string[] {
  const couldMatch = everyWord(
    search,
    (word) => `instr(searchText, ${word}) OR instr(${CLIENT_SUMMARIES[table]}, ${word})`,
  );
  const clients = database.all<{ id: string }>(
    `SELECT id FROM clients WHERE firmId = :firmId AND ${couldMatch} LIMIT ${FEW_CLIENTS + 1}`,
    { firmId, ...wordsParameter(search) },
  );
  return clients.map((client) => client.id);
}

function searchAmongClients(table: ClientTable, search: string, clientIds: string[]): SearchPlan {
  return {
    source: `json_each(:clientIds) AS few
      CROSS JOIN clients AS owners ON owners.id = few.value
      CROSS JOIN ${table} INDEXED BY ${table}_by_client ON clientId = owners.id`,
    condition: everyWord(
      search,
      (word) => `instr(owners.searchText, ${word}) OR instr(${table}.searchText, ${word})`,
    ),
    parameters: { ...wordsParameter(search), clientIds: JSON.stringify(clientIds) },
  };
}

function walkList(table: ClientTable, search: string): SearchPlan {
  // EXISTS saves each row a look-up where no client holds the word.
  const condition = everyWord(
    search,
    (word) => `instr(${table}.searchText, ${word})
      OR (EXISTS (${clientsHolding(word)}) AND clientId IN (${clientsHolding(word)}))`,
  );
  return { source: table, condition, parameters: wordsParameter(search), walksList: true };
}
