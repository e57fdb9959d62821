const CHARACTER_WIDTH = 12;
const LABEL_WIDTH = 118;

/** What the widest of these needs as a `Figure`, so that a `Grid` stacks large sums. */
export function figureWidth(...values: string[]): number {
  return Math.max(LABEL_WIDTH, ...values.map((value) => value.length * CHARACTER_WIDTH));
}
