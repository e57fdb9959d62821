/** Where the next pull starts. */
export interface Cursor {
  since: number;
  /** The first pull has pages left, so the phone holds only part of the firm. */
  isPartial: boolean;
  /** During the first pull: no delete up to this stamp is of anything that the phone holds. */
  deletesSince?: number;
}

export function isFirstPullDone(cursor: Cursor | null): boolean {
  return cursor !== null && !cursor.isPartial;
}
