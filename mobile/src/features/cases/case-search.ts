import type { CaseBasics } from '@feenote/domain/api/cases';
import { intersection, union } from 'es-toolkit/array';

import { createRowSearch } from '@/storage/search-rows';
import type { Rows } from '@/storage/table';

// More than anyone scrolls through. Typing finds the rest.
const MOST_OFFERED = 1_000;

export const caseSearch = createRowSearch<CaseBasics>(({ title, matterNo, clientName }) => [
  title,
  matterNo,
  clientName,
]);

/** What a picker offers: the open cases that match, with the recent ones first. */
export function offerCases(
  cases: Rows<CaseBasics>,
  recent: CaseBasics[],
  search: string,
): CaseBasics[] {
  const matches = caseSearch.find(cases, search).filter(({ status }) => status === 'open');
  const recentMatches = intersection(matches, recent);
  return union(intersection(recent, recentMatches), matches.slice(0, MOST_OFFERED));
}
