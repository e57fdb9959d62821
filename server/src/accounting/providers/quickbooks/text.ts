/** Goes in a record's private note, which the client never sees. */
export function noteFor(marker: string): string {
  return `[Feenote ${marker}]`;
}

/** Finds the marker among whatever the bookkeeper has written around it. */
export function markerIn(note = ''): string | null {
  return /\[Feenote ([^\]\s]+)\]/.exec(note)?.[1] ?? null;
}

/** Cuts from the middle, since names and references that start alike differ at the end. */
export function shorten(text: string, limit: number): string {
  if (text.length <= limit) return text;
  const kept = Math.floor((limit - 1) / 2);
  const halvesOfCharacters = /\p{Surrogate}/gu;
  return `${text.slice(0, kept)}…${text.slice(-kept)}`.replaceAll(halvesOfCharacters, '');
}
