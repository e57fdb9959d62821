import type { ReactNode } from 'react';

import { Text } from '../Text';

const LONGEST_HEADLINE = 40;

/** The name at the top of a record's screen. A long one is set smaller, and never cut. */
export function RecordName({ children: name }: { children: string }): ReactNode {
  return <Text variant={name.length > LONGEST_HEADLINE ? 'heading' : 'headline'}>{name}</Text>;
}
