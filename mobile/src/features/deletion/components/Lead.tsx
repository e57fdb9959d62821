import type { ReactNode } from 'react';

import { Column } from '@/components/layout/Column';
import { Text } from '@/components/Text';

/** Opens a deletion screen with where things stand. */
export function Lead({ title, message }: { title: string; message: string }): ReactNode {
  return (
    <Column gap="tiny">
      <Text variant="headline" role="heading">
        {title}
      </Text>
      <Text variant="detail" color="quiet">
        {message}
      </Text>
    </Column>
  );
}
