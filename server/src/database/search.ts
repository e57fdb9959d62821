import type { Page, SearchQuery } from '@feenote/domain/api/pages';
import { searchWords } from '@feenote/domain/search';
import { attempt, chunk, compact, uniq } from 'es-toolkit';

import type { FirmContext } from '../context.ts';
import { allOf } from './conditions.ts';
import { cutPage, invalidCursor, mapPage, PAGE_SIZE, pageLimit } from './paging.ts';
import type { Vault } from '../vault.ts';

// Just enough to fill a screen, since the next keystroke usually replaces it.
const FIRST_PAGE_SIZE = 15;

// The longest run of characters that `search_index` holds.
const PIECE_LENGTH = 3;

interface Search extends SearchQuery {
  list: 'cases' | 'invoices';
  /** The values to filter by, as `search_sources` lists them. */
  tags: (string | undefined)[];
  /** On `recordId`, for a filter that has no tag. */
  condition?: string | false;
}

export function hasSearch({ search = '' }: SearchQuery): boolean {
  return wordsOf(search).length > 0;
}

/** The records that hold each word, in their own text or their client's, newest first. */
export function searchIds(
  { database, firmId, vault }: FirmContext,
  { list, tags, condition, search = '', cursor }: Search,
): Page<string> {
  const pageSize = cursor ? PAGE_SIZE : FIRST_PAGE_SIZE;
  const where = allOf(
    // The index finds a word's pieces wherever they stand.
    holdsEveryWord('words', search),
    condition,
    cursor && 'search_index.rowid < :before',
  );
  const rows = database.all<{ id: string; position: number }>(
    `SELECT recordId AS id, position
     FROM search_index(:terms) CROSS JOIN search_entries ON position = search_index.rowid
     WHERE ${where} ORDER BY search_index.rowid DESC ${pageLimit(pageSize)}`,
    {
      terms: indexQuery(wordsOf(search), [`${list}:${firmId}`, ...compact(tags)]),
      before: cursor && openCursor(vault, cursor),
      ...wordsParameter(search),
    },
  );
  const page = cutPage(rows, pageSize, (last) => sealCursor(vault, last.position));
  return mapPage(page, (row) => row.id);
}

/** A condition, which takes `wordsParameter`. */
export function holdsEveryWord(column: string, search: string): string {
  return allOf(...wordsOf(search).map((_, index) => `instr(${column}, :words ->> ${index})`));
}

export function wordsParameter(search: string): { words: string } {
  return { words: JSON.stringify(wordsOf(search)) };
}

/** Once each: a ligature spells several words, and SQLite takes only so many conditions. */
function wordsOf(search: string): string[] {
  return uniq(searchWords(search));
}

/**
 * FTS5 steps through all the terms of an AND together, and `NOT ""` keeps a group apart. So words
 * that seldom meet are ruled out by their first pieces alone, in a third of the time.
 */
function indexQuery(words: string[], tags: string[]): string {
  const firstPieces = words.flatMap((word) => piecesOf(word).slice(0, 1));
  const laterPieces = words.flatMap((word) => piecesOf(word).slice(1));
  return `((${matchingAll(firstPieces)}) NOT "") AND ${matchingAll([...laterPieces, ...tags])}`;
}

function piecesOf(word: string): string[] {
  return chunk([...word], PIECE_LENGTH).map((characters) => characters.join(''));
}

/** Inside quotes, nothing that a person types is an operator. */
function matchingAll(terms: string[]): string {
  return uniq(terms)
    .map((term) => `"${term.replaceAll('"', '""')}"`)
    .join(' AND ');
}

/** Positions count every firm's records, so a caller must not read them. */
function sealCursor(vault: Vault, searchPosition: number): string {
  return vault.seal({ searchPosition });
}

function openCursor(vault: Vault, cursor: string): number {
  const [, opened] = attempt(() => vault.open<{ searchPosition?: number }>(cursor));
  if (!opened?.searchPosition) throw invalidCursor();
  return opened.searchPosition;
}
