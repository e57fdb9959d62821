import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../Text';
import { Row } from './Row';

interface Props {
  label: string;
  value: string;
  strong?: boolean;
}

/** A label with its value at the far end, as in a list of totals. A long one drops below. */
export function Fact({ label, value, strong }: Props): ReactNode {
  const variant = strong ? 'heading' : 'detail';
  return (
    <Row gap="tiny" wrap>
      <Text variant={variant} color={strong ? 'text' : 'quiet'}>
        {label}
      </Text>
      <View style={{ flexGrow: 1, flexShrink: 1 }}>
        <Text variant={variant} align="right" tabular>
          {value}
        </Text>
      </View>
    </Row>
  );
}
