import type { ReactNode } from 'react';

import { Column } from '../layout/Column';
import { Text } from '../Text';
import { FieldNote } from './FieldNote';

interface Props {
  label: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** A control with its label above it, and its error or hint below. */
export function Field({ label, hint, error, children }: Props): ReactNode {
  return (
    <Column gap="tiny">
      <Text variant="label" color="quiet">
        {label}
      </Text>
      {children}
      <FieldNote hint={hint} error={error} />
    </Column>
  );
}
