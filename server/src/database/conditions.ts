/** Joins the conditions that apply. Leaving the others out lets SQLite pick the right index. */
export function allOf(...conditions: (string | false | null | undefined)[]): string {
  return conditions.filter(Boolean).join(' AND ');
}
