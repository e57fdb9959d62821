import { takeWhile } from 'es-toolkit/array';

/** A text in three parts, of which the other text shares the first and the last. */
export function splitAtChange(text: string, other: string): [string, string, string] {
  const [words, otherWords] = [wordsOf(text), wordsOf(other)];
  const start = countShared(words, otherWords);
  const end =
    words.length - countShared(words.slice(start).reverse(), otherWords.slice(start).reverse());
  return [
    words.slice(0, start).join(''),
    words.slice(start, end).join(''),
    words.slice(end).join(''),
  ];
}

/** Keeps the spaces between them, so that they join up to the same text. */
function wordsOf(text: string): string[] {
  return text.split(/(\s+)/);
}

function countShared(words: string[], otherWords: string[]): number {
  return takeWhile(words, (word, index) => word === otherWords[index]).length;
}
