import { uniq } from 'es-toolkit';

import type { InvoiceDocument, Note } from '../document-model.ts';
import { fontFor } from './fonts.ts';

export const BEYOND_ASCII = /[^\n -~]/gu;

const INVISIBLE = /\p{Default_Ignorable_Code_Point}/u;
const STAND_IN = '?';
const MOST_NAMED = 12;

/** The text with a stand-in for each character that would print as an empty box. */
export function printable(text: string): string {
  return text.replace(BEYOND_ASCII, printedAs);
}

/** For the admin, before the invoice goes out. */
export function unprintableWarning(document: InvoiceDocument): string | null {
  const characters = unprintableIn(document);
  if (characters.length === 0) return null;

  const named = characters.slice(0, MOST_NAMED).join(' ');
  const rest = characters.length > MOST_NAMED ? ` and ${characters.length - MOST_NAMED} more` : '';
  return `The PDF cannot print ${named}${rest}, and shows “${STAND_IN}” instead. The Word file keeps every character.`;
}

/** For whoever reads the PDF without having seen the warning. */
export function unprintableNotes(document: InvoiceDocument): Note[] {
  if (unprintableIn(document).length === 0) return [];
  const text = `Characters that this PDF cannot print are shown as “${STAND_IN}”.`;
  return [{ title: 'About this copy', text }];
}

function unprintableIn(document: InvoiceDocument): string[] {
  const characters = uniq(JSON.stringify(document).match(BEYOND_ASCII) ?? []);
  return characters.filter((character) => printedAs(character) === STAND_IN);
}

function printedAs(character: string): string {
  if (INVISIBLE.test(character)) return '';
  if (fontFor(character)) return character;
  return /\s/.test(character) ? ' ' : STAND_IN;
}
