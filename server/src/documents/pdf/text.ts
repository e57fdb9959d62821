import type { ContentText } from 'pdfmake/interfaces.js';

import { fontFor } from './fonts.ts';
import { BEYOND_ASCII, printable } from './unprintable.ts';

const LONG_WORD = /(\S{22,})/;

/** Users' text, in runs that each name a font which can print them. */
export function runsOf(text: string): ContentText[] {
  if (text.search(BEYOND_ASCII) === -1) return [{ text }];

  const runs: { text: string; font: string }[] = [];
  for (const character of printable(text)) {
    const font = fontFor(character) ?? 'text';
    const last = runs.at(-1);
    if (last?.font === font) last.text += character;
    else runs.push({ text: character, font });
  }
  return runs;
}

/** Left whole, a long link or file name widens its column and pushes the amounts off the page. */
export function breakableRunsOf(text: string): ContentText[] {
  return text.split(LONG_WORD).flatMap((part) => {
    const wordBreak = LONG_WORD.test(part) ? 'break-all' : 'normal';
    // Chinese and Japanese have no spaces, and break by rules of their own.
    return runsOf(part).map((run) => (run.font === 'fallback' ? run : { ...run, wordBreak }));
  });
}
