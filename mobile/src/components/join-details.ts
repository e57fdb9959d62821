import truncate from 'es-toolkit/compat/truncate';

/** `Jan 7 · 1.5 h · Dana`, without the parts that do not apply. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Cuts a long name short, so that the details after it stay in sight. */
export function shorten(name: string, length: number): string {
  return truncate(name, { length, separator: ' ', omission: '…' });
}
