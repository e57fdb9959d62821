import { plainText } from './plain-text.ts';

export type DecimalMark = '.' | ',';

// Thousands come in threes, or in India's twos before a last three.
const GROUPED = /^[1-9]\d{0,2}((_\d{3})+|(_\d{2})+_\d{3})$/;
const DIGITS = /^\d*$/;

/**
 * Reads a number as people type it: `1,500.00`, `1.500,00`, `1 500`, `12,5` or `.1`.
 * Text that reads both ways, such as `1,500`, follows the region's decimal mark.
 * Returns null for anything else.
 */
export function readNumber(text: string, regionMark: DecimalMark): number | null {
  const typed = plainText(text);
  if (!/\d/.test(typed)) return null;
  return readWithMark(typed, regionMark) ?? readWithMark(typed, otherMark(regionMark));
}

/** For a number that never reaches the thousands, so that `8,875` can only be a decimal. */
export function readSmallNumber(text: string): number | null {
  return readNumber(plainText(text).replace(',', '.'), '.');
}

function readWithMark(typed: string, mark: DecimalMark): number | null {
  const [whole = '', fraction = '', ...surplus] = typed.split(mark);
  if (surplus.length > 0 || !DIGITS.test(fraction)) return null;

  const separators = new Set(whole.match(/\D/g));
  if (separators.size > 1) return null;

  const groups = whole.replace(/[.,\s'’]/g, '_');
  if (!DIGITS.test(groups) && !GROUPED.test(groups)) return null;

  const value = Number(`0${groups.replaceAll('_', '')}.${fraction}`);
  return Number.isFinite(value) ? value : null;
}

export function otherMark(mark: DecimalMark): DecimalMark {
  return mark === '.' ? ',' : '.';
}
