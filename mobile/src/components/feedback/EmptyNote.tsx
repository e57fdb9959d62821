import type { ReactNode } from 'react';

import { Card } from '../layout/Card';
import { Text } from '../Text';

/** What a section shows while it has no rows. */
export function EmptyNote({ children }: { children: string }): ReactNode {
  return (
    <Card>
      <Text variant="detail" color="quiet" align="center">
        {children}
      </Text>
    </Card>
  );
}
