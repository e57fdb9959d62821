import type { Paper } from './regions.ts';

export const COLORS = {
  text: '#0E1526',
  quiet: '#4B5B76',
  rule: '#DCE1E9',
  accent: '#1C56BE',
  accentTint: '#EAF1FD',
};

// Lengths are in points.
export const PAPER_SIZES: Record<Paper, { width: number; height: number }> = {
  letter: { width: 612, height: 792 },
  a4: { width: 595.3, height: 841.9 },
};
export const MARGIN = 50;
export const FACTS_WIDTH = 150;

export function bodyWidth(paper: Paper): number {
  return PAPER_SIZES[paper].width - 2 * MARGIN;
}

/** Whether the balance must be set smaller to fit its box. */
export function isLongAmount(amount: string): boolean {
  return amount.length > '$999,999.99'.length;
}
