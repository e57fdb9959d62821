import { escapeRegExp } from 'es-toolkit';
import get from 'es-toolkit/compat/get';

import { Fault } from './faults.ts';
import { type Condition, parseQuery } from './parse-query.ts';
import type { Ledger, Row } from './state.ts';
import { entityNamed, rowsOf } from './tables.ts';

const LARGEST_PAGE = 1_000;

/** Notes are not among them. */
const FILTERABLE = [
  'Id',
  'Active',
  'Name',
  'DisplayName',
  'AccountType',
  'DocNumber',
  'TxnDate',
  'MetaData.LastUpdatedTime',
];

export function runQuery(ledger: Ledger, text: string): object {
  const { from, conditions, start, most } = parseQuery(text);
  if (start < 1 || most > LARGEST_PAGE) throw new Fault(4001, 'The page is out of range.');
  const entity = entityNamed(ledger, from);
  const filters = conditions.map(filterFor);
  const showsInactive = conditions.some(({ field }) => field === 'Active');

  const page = rowsOf(ledger, entity)
    .filter((row) => showsInactive || row.Active !== false)
    .filter((row) => filters.every((isMet) => isMet(row)))
    .slice(start - 1, start - 1 + most);
  if (page.length === 0) return { QueryResponse: {} };
  return { QueryResponse: { [entity]: page, startPosition: start, maxResults: page.length } };
}

/** Letter case is ignored. */
function filterFor({ field, operator, values }: Condition): (row: Row) => boolean {
  if (!FILTERABLE.includes(field)) throw new Fault(4001, `Property '${field}' is not queryable.`);
  const wanted = values.map((value) => value.toLowerCase());
  const isMatch = matcherFor(operator, wanted);
  return (row) => isMatch(String(get(row, field, '')).toLowerCase());
}

function matcherFor(operator: string, values: string[]): (actual: string) => boolean {
  const [value = ''] = values;
  if (operator === 'LIKE') {
    const pattern = new RegExp(`^${escapeRegExp(value).replaceAll('%', '.*')}$`);
    return (actual) => pattern.test(actual);
  }
  if (operator === '<') return (actual) => actual < value;
  if (operator === '>') return (actual) => actual > value;
  if (operator === '<=') return (actual) => actual <= value;
  if (operator === '>=') return (actual) => actual >= value;
  const wanted = new Set(values);
  return (actual) => wanted.has(actual);
}
