import type { ReactNode } from 'react';

import { Text } from '../Text';
import { Row } from './Row';

interface Props {
  label: string;
  value: string;
  strong?: boolean;
}

/** A label with its value at the far end, as in a list of totals. */
export function Fact({ label, value, strong }: Props): ReactNode {
  const variant = strong ? 'heading' : 'detail';
  return (
    <Row spread>
      <Text variant={variant} color={strong ? 'text' : 'quiet'}>
        {label}
      </Text>
      <Text variant={variant} align="right" tabular>
        {value}
      </Text>
    </Row>
  );
}
