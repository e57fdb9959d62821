import { LEDES_ID_LENGTH, type LedesGap, type LedesGaps } from '@feenote/domain/api/ledes';
import { formatCount } from '@feenote/domain/formats';
import { CODES_OF_LINE } from '@feenote/domain/ledes/utbms';
import { memoize } from 'es-toolkit';

import type { LedesSource } from './source.ts';
import { isLedesId } from './text.ts';

const NOUNS: Record<LedesGap['field'], string> = {
  ledesFirmId: 'LEDES firm ID',
  code: 'client code',
  matterNo: 'matter number',
  timekeeperId: 'timekeeper ID',
  timekeeperTitle: 'title',
};

const ID_RULE = `at most ${LEDES_ID_LENGTH} plain characters, without | or square brackets`;

export function findGaps({ invoice, firm, client, matter, timekeepers }: LedesSource): LedesGaps {
  const isCode = memoize(isLedesId);
  const uncoded = invoice.lines.filter((line) => {
    const [neededCode] = CODES_OF_LINE[line.kind];
    return !isCode(line[neededCode]);
  });
  return {
    missing: uncoded.map((line) => line.id),
    gaps: [
      ...gapsIn(firm, ['ledesFirmId']),
      ...gapsIn(client, ['code']),
      ...gapsIn({ ...matter, name: matter.title }, ['matterNo']),
      ...[...timekeepers.values()].flatMap((person) =>
        gapsIn(person, ['timekeeperId', 'timekeeperTitle']),
      ),
    ],
  };
}

export function describeGaps({ missing, gaps }: LedesGaps): string {
  const messages = gaps.map((gap) => gap.message);
  if (missing.length > 0) {
    messages.push(`${formatCount(missing.length, 'line needs', 'lines need')} a code.`);
  }
  return ['This invoice is not ready for LEDES.', ...messages].join(' ');
}

function gapsIn<Field extends LedesGap['field']>(
  owner: { id: string; name: string } & Record<NoInfer<Field>, string | null>,
  fields: Field[],
): LedesGap[] {
  const { id, name } = owner;
  return fields
    .filter((field) => !isLedesId(owner[field]))
    .map((field) => {
      const value = owner[field];
      const need = `${name} needs a ${NOUNS[field]}`;
      return { field, id, name, value, message: value ? `${need} of ${ID_RULE}.` : `${need}.` };
    });
}
