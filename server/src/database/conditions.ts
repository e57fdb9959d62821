import { searchWords } from '@feenote/domain/search';

/** Joins the conditions that apply. Leaving the others out lets SQLite pick the right index. */
export function allOf(...conditions: (string | false | null | undefined)[]): string {
  return conditions.filter(Boolean).join(' AND ');
}

/** True where each word of the search is in the row's `searchText`. Takes `wordsParameter`. */
export function holdsWords(table: string, search: string): string {
  return forEachWord(search, (word) => `instr(${table}.searchText, ${word})`);
}

/** Like `holdsWords`, but a word may be the client's. SQLite lists those clients once a query. */
export function rowOrClientHoldsWords(table: string, search: string): string {
  return forEachWord(
    search,
    (word) => `(instr(${table}.searchText, ${word}) OR ${table}.clientId IN
      (SELECT id FROM clients WHERE firmId = :firmId AND instr(searchText, ${word})))`,
  );
}

export function wordsParameter(search = ''): { words: string } {
  return { words: JSON.stringify(searchWords(search)) };
}

function forEachWord(search: string, condition: (word: string) => string): string {
  return allOf(...searchWords(search).map((_, index) => condition(`:words ->> ${index}`)));
}
