import type { CaseBasics, CaseQuery } from '@feenote/domain/api/cases';
import type { Page } from '@feenote/domain/api/pages';

import type { FirmContext } from '../context.ts';
import { HAS_UNBILLED_WORK } from './billing-queries.ts';
import { listCaseBasics } from './queries.ts';
import { allOf } from '../database/conditions.ts';
import { cursorParameters, mapPage, PAGE_LIMIT, toPage } from '../database/paging.ts';
import { hasSearch, searchIds } from '../database/search.ts';

export function listCases(context: FirmContext, query: CaseQuery): Page<CaseBasics> {
  const findIds = hasSearch(query) ? searchCaseIds : listCaseIds;
  const { items, nextCursor } = findIds(context, query);
  return { items: listCaseBasics(context, items), nextCursor };
}

function listCaseIds({ database, firmId }: FirmContext, query: CaseQuery): Page<string> {
  const where = allOf(
    'firmId = :firmId',
    // The `+` keeps SQLite from going through all of the firm's cases with that status.
    query.status && (query.clientId ? '+status = :status' : 'status = :status'),
    query.clientId && 'clientId = :clientId',
    query.unbilled && HAS_UNBILLED_WORK,
    query.cursor && '(searchText, id) > (:cursorKey, :cursorId)',
  );
  const rows = database.all<{ id: string; searchText: string }>(
    `SELECT id, searchText FROM cases WHERE ${where} ORDER BY searchText, id ${PAGE_LIMIT}`,
    { ...query, ...cursorParameters(query.cursor), firmId },
  );
  return mapPage(toPage(rows, 'searchText'), (row) => row.id);
}

function searchCaseIds(context: FirmContext, query: CaseQuery): Page<string> {
  const { search, cursor, status, clientId, unbilled } = query;
  const condition =
    unbilled && `EXISTS (SELECT 1 FROM cases WHERE id = recordId AND ${HAS_UNBILLED_WORK})`;
  return searchIds(context, { list: 'cases', search, cursor, tags: [status, clientId], condition });
}
