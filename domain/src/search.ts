// Unicode does not split these into a letter and an accent.
const PLAIN_LETTERS: Record<string, string> = {
  æ: 'ae',
  đ: 'd',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  ς: 'σ',
};

const PLAIN_ASCII = /^[ -~]*$/;

/** Text without case or accents, so that `muller` finds `Müller` and sorts beside it. */
export function searchable(...parts: string[]): string {
  const text = parts.join(' ');
  // Most text needs no more than this, and a phone prepares tens of thousands of names.
  if (PLAIN_ASCII.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'")
    .toLowerCase()
    .replace(/[^ -~]/g, (letter) => PLAIN_LETTERS[letter] ?? letter);
}

/** A record matches a search when its searchable text holds every one of these. */
export function searchWords(search: string): string[] {
  return searchable(search).split(/\s+/).filter(Boolean);
}
