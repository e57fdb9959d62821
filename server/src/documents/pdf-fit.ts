const FEWEST_CHARACTERS_IN_LINE = 15;
const MOST_LINES_KEPT_TOGETHER = 40;

/**
 * Whether these texts, set side by side, surely fit on one page. Errs towards no, because pdfmake
 * drops a block that must not break but is taller than a page.
 */
export function fitsOnPage(texts: string[]): boolean {
  return texts.every((text) => mostLinesOf(text) <= MOST_LINES_KEPT_TOGETHER);
}

function mostLinesOf(text: string): number {
  return text.split('\n').length + text.length / FEWEST_CHARACTERS_IN_LINE;
}
