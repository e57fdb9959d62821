import type { ReactNode } from 'react';

import { Card } from '@/components/layout/Card';
import { Column } from '@/components/layout/Column';
import { Text } from '@/components/Text';

/** One version of a record in words, a line for each field. Null where it is deleted. */
export type Version = string[] | null;

interface Props {
  label: string;
  version: Version;
  other: Version;
}

/** One side of a conflict, with the lines that differ from the other side standing out. */
export function VersionCard({ label, version, other }: Props): ReactNode {
  const lines = (version ?? ['Deleted']).map((text, position) => ({
    text,
    position,
    differs: text !== other?.[position],
  }));
  return (
    <Card fill>
      <Text variant="label" color="quiet">
        {label}
      </Text>
      <Column gap="tiny">
        {lines
          .filter(({ text }) => text !== '')
          .map(({ text, position, differs }) => (
            <Text
              key={position}
              variant={differs ? 'strong' : 'caption'}
              color={differs ? 'caution' : 'quiet'}
            >
              {text}
            </Text>
          ))}
      </Column>
    </Card>
  );
}
