/** `Jan 7 · 1.5 h · Dana`, without the parts that do not apply. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
