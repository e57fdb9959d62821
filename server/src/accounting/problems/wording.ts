import type { Formats } from '@feenote/domain/formats';

/** What it takes to put a finding in words. */
export interface Wording {
  booksName: string;
  formats: Formats;
}
