import get from 'es-toolkit/compat/get';

import { badRequest } from './errors.ts';
import type { Shown } from './wire.ts';

type Test = (record: Shown) => boolean;

// `Field=="text"` or `Field==guid("id")`, then AND, OR or the end. A backslash escapes nothing.
const COMPARISON =
  /(?<field>[\w.]+) *== *(?:guid\("(?<id>[\da-f-]{36})"\)|"(?<text>(?:[^"]|"")*)")(?: (?<joint>AND|OR) (?=.)|$)/giy;

export function parseWhere(where: string): Test {
  const comparisons = [...where.matchAll(COMPARISON)];
  if (comparisons.map(([source]) => source).join('') !== where) throw unparsable('Syntax error');

  const alternatives: Test[][] = [[]];
  for (const { groups = {} } of comparisons) {
    alternatives.at(-1)?.push(testOf(groups));
    if (groups.joint?.toUpperCase() === 'OR') alternatives.push([]);
  }
  return (record) => alternatives.some((tests) => tests.every((test) => test(record)));
}

export function lowerCaseField(record: Shown, field: string): string {
  const value: unknown = get(record, field);
  return typeof value === 'string' ? value.toLowerCase() : '';
}

function testOf({ field = '', id, text = '' }: Partial<Record<string, string>>): Test {
  if (field.endsWith('ID') !== Boolean(id)) {
    throw unparsable("Operator '==' incompatible with operand types 'Guid' and 'String'");
  }
  const wanted = (id ?? text.replaceAll('""', '"')).toLowerCase();
  return (record) => lowerCaseField(record, field) === wanted;
}

function unparsable(Message: string): Error {
  return badRequest(16, 'QueryParseException', { Message });
}
