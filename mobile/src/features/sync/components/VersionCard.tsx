import type { ReactNode } from 'react';

import { Card } from '@/components/layout/Card';
import { Column } from '@/components/layout/Column';
import { Text } from '@/components/Text';

import { splitAtChange } from '../changed-words';
import { isProse, type Line } from '../versions';

/** One version of a record, with what differs from the other version standing out. */
export function VersionCard({ label, lines }: { label: string; lines: Line[] }): ReactNode {
  return (
    <Card fill>
      <Text variant="label" color="quiet">
        {label}
      </Text>
      <Column gap="tiny">
        {lines.map((line) => (
          <VersionLine key={line.position} line={line} />
        ))}
      </Column>
    </Card>
  );
}

function VersionLine({ line }: { line: Line }): ReactNode {
  if (!line.differs) {
    return (
      <Text variant="caption" color="quiet" selectable>
        {line.text}
      </Text>
    );
  }

  const [before, changed, after] = isProse(line)
    ? splitAtChange(line.text, line.otherText)
    : ['', line.text, ''];
  return (
    <Text variant="detail" selectable>
      {before}
      <Text variant="strong" color="caution">
        {changed}
      </Text>
      {after}
    </Text>
  );
}
