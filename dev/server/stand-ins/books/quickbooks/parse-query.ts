import { Fault } from './faults.ts';

export interface Condition {
  field: string;
  operator: string;
  values: string[];
}

interface Query {
  from: string;
  conditions: Condition[];
  start: number;
  most: number;
}

const VALUE = String.raw`'(?:[^'\\]|\\.)*'|true|false`;
const LIST = String.raw`\(\s*(?:${VALUE})(?:\s*,\s*(?:${VALUE}))*\s*\)`;
const CONDITION = String.raw`([\w.]+)\s*(<=|>=|=|<|>|\bIN\b|\bLIKE\b)\s*(${VALUE}|${LIST})`;
const STATEMENT = new RegExp(
  [
    String.raw`^SELECT\s+\*\s+FROM\s+(?<from>\w+)`,
    String.raw`(?:\s+WHERE\s+(?<where>${CONDITION}(?:\s+AND\s+${CONDITION})*))?`,
    String.raw`(?:\s+STARTPOSITION\s+(?<start>\d+))?`,
    String.raw`(?:\s+MAXRESULTS\s+(?<most>\d+))?$`,
  ].join(''),
  'i',
);

/** Names may hold these, but the real parser breaks on them. */
const UNPARSABLE = /[‘’“”–—]/;

export function parseQuery(text: string): Query {
  const parts = STATEMENT.exec(text.trim())?.groups;
  if (!parts || UNPARSABLE.test(text)) throw new Fault(4000, `QueryParserError: ${text}`);
  const { from = '', where = '', start = '1', most = '100' } = parts;
  const conditions = [...where.matchAll(new RegExp(CONDITION, 'gi'))].map(parseCondition);
  return { from, conditions, start: Number(start), most: Number(most) };
}

function parseCondition([, field = '', operator = '', operand = '']: string[]): Condition {
  const values = operand.match(new RegExp(VALUE, 'gi')) ?? [];
  return { field, operator: operator.toUpperCase(), values: values.map(unquote) };
}

function unquote(value: string): string {
  return value.replace(/^'(.*)'$/s, '$1').replaceAll(/\\(.)/g, '$1');
}
