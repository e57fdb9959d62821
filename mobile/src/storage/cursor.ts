/** Where the next pull starts. */
export interface Cursor {
  since: number;
  /** The first pull has pages left, so the phone holds only part of the firm. */
  isPartial: boolean;
}

export function isFirstPullDone(cursor: Cursor | null): boolean {
  return cursor !== null && !cursor.isPartial;
}
