import type { CaseBasics } from '@feenote/domain/api/cases';
import { union } from 'es-toolkit/array';

import { createRowSearch } from '@/storage/search-rows';
import type { Rows } from '@/storage/table';

// More than anyone scrolls through. Typing finds the rest.
const MOST_OFFERED = 1_000;

export const caseSearch = createRowSearch<CaseBasics>(({ title, matterNo, clientName }) => [
  title,
  matterNo,
  clientName,
]);

/** What a picker offers: the recent cases that match, and then the other open ones. */
export function offerCases(
  cases: Rows<CaseBasics>,
  recent: CaseBasics[],
  search: string,
): CaseBasics[] {
  const isWanted = ({ status }: CaseBasics): boolean => status === 'open';
  const matches = caseSearch.find(cases, search, { isWanted, most: MOST_OFFERED });
  return union(caseSearch.among(recent, search), matches);
}
