import type { ReactNode } from 'react';

import { Card } from '@/components/layout/Card';
import { Column } from '@/components/layout/Column';
import { Text } from '@/components/Text';

import type { Line } from '../versions';

/** One version of a record, with the lines that differ from the other version standing out. */
export function VersionCard({ label, lines }: { label: string; lines: Line[] }): ReactNode {
  return (
    <Card fill>
      <Text variant="label" color="quiet">
        {label}
      </Text>
      <Column gap="tiny">
        {lines.map(({ text, position, differs }) => (
          <Text
            key={position}
            variant={differs ? 'strong' : 'caption'}
            color={differs ? 'caution' : 'quiet'}
            selectable
          >
            {text}
          </Text>
        ))}
      </Column>
    </Card>
  );
}
