import { searchWords } from '@feenote/domain/search';

/** Joins the conditions that apply. Leaving the others out lets SQLite pick the right index. */
export function allOf(...conditions: (string | false | null | undefined)[]): string {
  return conditions.filter(Boolean).join(' AND ');
}

/** True where the SQL expression holds every word in `:words`. */
export function holdsWords(expression: string): string {
  return `NOT EXISTS (SELECT 1 FROM json_each(:words) WHERE instr(${expression}, value) = 0)`;
}

export function wordsParameter(search = ''): { words: string } {
  return { words: JSON.stringify(searchWords(search)) };
}
