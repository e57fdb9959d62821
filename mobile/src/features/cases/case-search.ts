import type { CaseBasics, CaseQuery } from '@feenote/domain/api/cases';
import { orderBy, union } from 'es-toolkit/array';

import { createRowSearch } from '@/storage/search-rows';
import type { Rows } from '@/storage/table';

// More than anyone scrolls through. Typing finds the rest.
const MOST_OFFERED = 1_000;

export const caseSearch = createRowSearch<CaseBasics>(({ title, matterNo, clientName }) => [
  title,
  matterNo,
  clientName,
]);

export type CaseFilter = Pick<CaseQuery, 'search' | 'status' | 'clientId'>;

/** In the order of the server's list: by title, or newest first for a search. Ids sort by age. */
export function listCases(
  cases: Rows<CaseBasics>,
  { search = '', status, clientId }: CaseFilter,
): CaseBasics[] {
  function isWanted(matter: CaseBasics): boolean {
    return (!status || matter.status === status) && (!clientId || matter.clientId === clientId);
  }
  const matches = caseSearch.find(cases, search, { isWanted });
  return search.trim() === '' ? matches : orderBy(matches, ['id'], ['desc']);
}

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
